import {nativeStorage} from './fakeNativeModules';
import {createAndroidStorage} from '../../../src/shared/native/androidStorage';

const storage = createAndroidStorage();

it('omits the keys that have no value', async () => {
  nativeStorage.multiGet.mockImplementation((_keys, callback) =>
    callback(null, [
      ['wallet', '{"gold":5}'],
      ['locks', null],
    ]),
  );

  expect(await storage.readItems(['wallet', 'locks'])).toEqual({
    wallet: '{"gold":5}',
  });
});

it('writes all items in one transaction', async () => {
  nativeStorage.multiSet.mockImplementation((_entries, callback) => callback());

  await storage.writeItems({wallet: '1', locks: '2'});

  expect(nativeStorage.multiSet.mock.calls.map(([entries]) => entries)).toEqual([
    [
      ['wallet', '1'],
      ['locks', '2'],
    ],
  ]);
});

it('accepts a write of no items', async () => {
  await expect(storage.writeItems({})).resolves.toBeUndefined();
});

it('rejects with an error when a write fails', async () => {
  nativeStorage.multiSet.mockImplementation((_entries, callback) =>
    callback({message: 'database or disk is full'}),
  );

  await expect(storage.writeItems({wallet: '1'})).rejects.toThrow(
    'database or disk is full',
  );
});

it('rejects with an error when a removal fails', async () => {
  nativeStorage.multiRemove.mockImplementation((_keys, callback) =>
    callback({message: 'database is locked'}),
  );

  await expect(storage.removeItems(['wallet'])).rejects.toThrow('database is locked');
});
