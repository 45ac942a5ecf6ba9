import {nativeHaptics, nativeTimePicker} from './fakeNativeModules';
import {createAndroidHaptics} from '../../../src/shared/native/androidHaptics';
import {createAndroidTimePicker} from '../../../src/shared/native/androidTimePicker';

describe('the time picker', () => {
  const timePicker = createAndroidTimePicker();

  it('opens at the initial time, in UTC', async () => {
    nativeTimePicker.open.mockResolvedValue({action: 'dismissedAction'});

    await timePicker.pickTime('22:30', true);

    const [{value, timeZoneName}] = nativeTimePicker.open.mock.calls[0];
    expect([new Date(value).toISOString().slice(11, 16), timeZoneName]).toEqual([
      '22:30',
      'UTC',
    ]);
  });

  it('resolves with the chosen time', async () => {
    nativeTimePicker.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: Date.parse('2026-03-29T02:05:00Z'),
    });

    expect(await timePicker.pickTime('22:30', false)).toBe('02:05');
  });

  it('resolves with null when dismissed', async () => {
    nativeTimePicker.open.mockResolvedValue({action: 'dismissedAction'});

    expect(await timePicker.pickTime('22:30', true)).toBeNull();
  });

  it('rejects when the dialog cannot open', async () => {
    nativeTimePicker.open.mockRejectedValue(new Error('No activity.'));

    await expect(timePicker.pickTime('22:30', true)).rejects.toThrow('No activity.');
  });
});

it("triggers haptics subject to the phone's settings", () => {
  createAndroidHaptics().triggerFeedback('success');

  expect(nativeHaptics.trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});
