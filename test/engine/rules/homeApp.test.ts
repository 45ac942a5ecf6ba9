import {LAUNCHER_PACKAGE_NAME} from '../../../dev/device';
import {watchApps} from '../../../src/features/AppSelection/model';
import {lockApps} from '../../../src/features/LockNow/model';
import {TestPhone} from './TestPhone';

describe('a watched app that has become the home app', () => {
  it('is not covered while it is locked', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.dispatchThunk(
      watchApps([
        {
          packageName: LAUNCHER_PACKAGE_NAME,
          label: 'Launcher',
          iconUri: null,
          role: 'other',
        },
      ]),
    );
    await phone.dispatchThunk(lockApps([LAUNCHER_PACKAGE_NAME], 25));
    await phone.goHomeFor(10);
    expect(phone.device.measurements.showBlockOverlayTimesMs).toEqual([]);
  });
});
