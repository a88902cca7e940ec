import { FAILURES } from '../constants/failures.constants';
import { useCore } from './useCore';
import { useSettings } from './useSettings';

export function useReminder() {
  const { services, stores, fail } = useCore();
  const { turnOn } = stores.reminder.getState();
  const { settings, change } = useSettings();

  return {
    isOn: settings.reminderOn,
    time: settings.reminderTime,
    setOn: (isOn) => (isOn ? turnOn() : change({ reminderOn: false })),
    pickTime: () =>
      services.timePicker.pick(settings.reminderTime).then(
        (reminderTime) => reminderTime && change({ reminderTime }),
        (error) => fail(FAILURES.timePicker, error),
      ),
  };
}
