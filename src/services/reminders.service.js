import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { nextReminderAt, reminderAtAfter } from '../domain/progress/reminder';
import { createEmitter } from '../helpers/emitter.helper';

const ID = 'daily-reminder';

const NOTIFICATION = {
  id: ID,
  title: 'Today’s ring is still open',
  body: 'A few minutes of swings will close it.',
  android: { channelId: ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
};

async function repeatDailyFrom(timestamp) {
  await notifee.createChannel({ id: ID, name: 'Daily reminder' });
  await notifee.createTriggerNotification(NOTIFICATION, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    repeatFrequency: RepeatFrequency.DAILY,
    // Android denies new apps exact alarms, and notifee would then schedule nothing at all.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

const allowsReminders = async ({ authorizationStatus }) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(ID));

export function createReminders(clock) {
  const taps = createEmitter();
  const onEvent = async ({ type }) => {
    if (type === EventType.PRESS) taps.emit();
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  let scheduledTime = null;

  return {
    /** Asks the player if Android still allows that. Resolves to whether reminders may show. */
    permission: async () => allowsReminders(await notifee.requestPermission()),
    isPermitted: async () => allowsReminders(await notifee.getNotificationSettings()),

    /** Daily at `time`, "HH:mm", in place of any earlier schedule. */
    schedule(time) {
      scheduledTime = time;
      return repeatDailyFrom(nextReminderAt(time, clock.now()));
    },

    /** Cancels the reminders up to `date` from the last `schedule`, or with no date, all. */
    async cancel(date) {
      if (date) await repeatDailyFrom(reminderAtAfter(date, scheduledTime));
      else await notifee.cancelTriggerNotification(ID);
    },

    onTap: taps.subscribe,
  };
}
