import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { z } from 'zod';
import { nextReminderAt, reminderAtAfter } from '../domain/progress/reminder';
import { createEmitter } from '../helpers/emitter.helper';
import { createSavedObject } from '../storage/savedObject';

const ID = 'daily-reminder';

const NOTIFICATION = {
  id: ID,
  title: 'Today’s goal is still open',
  body: 'A few minutes of swings will reach it.',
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

export function createReminders(services) {
  const { clock, crashReports } = services;
  const shown = createSavedObject(services, 'reminderShown', z.object({ at: z.number().catch(0) }));
  const taps = createEmitter();
  const onEvent = async ({ type }) => {
    if (type === EventType.PRESS) taps.emit();
    // With the app closed, Android starts our JavaScript just for this.
    if (type === EventType.DELIVERED) {
      await shown.save({ at: clock.now() }).catch(crashReports.report);
    }
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    /** Asks the player if Android still allows that. Resolves to whether reminders may show. */
    permission: async () => allowsReminders(await notifee.requestPermission()),
    isPermitted: async () => allowsReminders(await notifee.getNotificationSettings()),

    /** Daily at `time`, "HH:mm", in place of any earlier schedule. */
    schedule: (time) => repeatDailyFrom(nextReminderAt(time, clock.now())),

    /** One day of a trigger cannot be skipped, so it starts again at `time` on the day after. */
    cancel: (date, time) => repeatDailyFrom(reminderAtAfter(date, time)),
    cancelAll: () => notifee.cancelTriggerNotification(ID),

    lastShownAt: async () => (await shown.load())?.at ?? 0,
    onTap: taps.subscribe,
  };
}
