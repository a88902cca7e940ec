import { DeviceEventEmitter, NativeModules } from 'react-native';
import { momentOf } from '../../src/domain/progress/dates';
import { createPhone } from '../fakes/phone.fake';
import { freezeTimeAt } from '../support/time';

// Notifee's own JavaScript runs, so its checks of our calls do too. Only its native half is ours.
const native = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
};
NativeModules.NotifeeApiModule = native;

function setUp() {
  freezeTimeAt('2027-03-10 10:00');
  return require('../../src/services/reminders.service').createReminders(createPhone().services);
}

const lastCall = () => native.createTriggerNotification.mock.lastCall;

test('the reminder is an inexact daily alarm, with our icon, that opens the app', async () => {
  await setUp().schedule('18:00');

  const { AlarmType, RepeatFrequency } = require('@notifee/react-native');
  expect(lastCall()).toMatchObject([
    { android: { smallIcon: 'ic_notification', pressAction: { id: 'default' } } },
    {
      timestamp: momentOf('2027-03-10', '18:00'),
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test('cancelling a date starts the same trigger on the day after', async () => {
  const reminders = setUp();
  await reminders.schedule('18:00');
  const [{ id }] = lastCall();

  await reminders.cancel('2027-03-10', '18:00');

  expect(lastCall()).toMatchObject([{ id }, { timestamp: momentOf('2027-03-11', '18:00') }]);
});

test('it notes when Android shows a reminder', async () => {
  const reminders = setUp();
  const { EventType } = require('@notifee/react-native');

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.DELIVERED,
    detail: {},
  });

  expect(await reminders.lastShownAt()).toBe(momentOf('2027-03-10', '10:00'));
});

test.each([
  [1, false, true],
  [0, false, false],
  [1, true, false],
])(
  'status %i with the channel blocked (%s) permits reminders: %s',
  async (authorizationStatus, isBlocked, isPermitted) => {
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    native.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await setUp().isPermitted()).toBe(isPermitted);
  },
);
