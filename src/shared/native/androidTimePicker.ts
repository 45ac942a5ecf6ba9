import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type {TimePicker} from '../device';

const TIME_FORMAT = 'HH:mm';

export function createAndroidTimePicker(): TimePicker {
  return {
    pickTime: (initialTime, is24HourFormat) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          mode: 'time',
          is24Hour: is24HourFormat,
          // In UTC every time of day exists, and the zone that Hermes has cached has no effect.
          timeZoneName: 'UTC',
          value: moment.utc(initialTime, TIME_FORMAT).toDate(),
          onValueChange: (_event, date) =>
            resolve(moment.utc(date).format(TIME_FORMAT)),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
