import {createNativeError, nativeUsageSource} from './fakeNativeModules';
import {PermissionDeniedError} from '../../../src/shared/device';
import {createAndroidUsageSource} from '../../../src/shared/native/androidUsageSource';

const usageSource = createAndroidUsageSource();

it('queries the requested range', async () => {
  nativeUsageSource.getForegroundEvents.mockResolvedValue([]);

  await usageSource.getForegroundEvents(1000, 2000);

  expect(nativeUsageSource.getForegroundEvents).toHaveBeenCalledWith(1000, 2000);
});

it('rejects a denied query with PermissionDeniedError', async () => {
  nativeUsageSource.getForegroundEvents.mockRejectedValue(
    createNativeError('denied', 'Usage access is not granted.'),
  );

  await expect(usageSource.getForegroundEvents(0, 1)).rejects.toBeInstanceOf(
    PermissionDeniedError,
  );
});

it('passes on any other failure of a query', async () => {
  const error = createNativeError('failed', 'The user is locked.');
  nativeUsageSource.getForegroundEvents.mockRejectedValue(error);

  await expect(usageSource.getForegroundEvents(0, 1)).rejects.toBe(error);
});

it('stops the checks with null', () => {
  usageSource.setPollInterval(null);

  expect(nativeUsageSource.setPollInterval).toHaveBeenCalledWith(null);
});

it('signals a listener with no payload', () => {
  const listener = jest.fn();
  usageSource.subscribe(listener);

  nativeUsageSource.onDeviceChanged.emitEvent();

  expect(listener.mock.calls).toEqual([[]]);
});

it('does not signal an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = usageSource.subscribe(listener);

  unsubscribe();
  nativeUsageSource.onDeviceChanged.emitEvent();

  expect(listener).not.toHaveBeenCalled();
});
