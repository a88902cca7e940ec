import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { dateOf, momentOf } from '../domain/progress/dates';

export const createTimePicker = (locale) => ({
  /** Takes and gives "HH:mm". Resolves to null if the player dismisses it. */
  pick: (time) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: locale.uses24Hours(),
        value: new Date(momentOf(dateOf(Date.now()), time)),
        onValueChange: (_event, picked) => resolve(dayjs(picked).format('HH:mm')),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),
});
