import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { SOUND_ASSETS } from '../assets/sounds';
import { openDatabase } from '../src/database/connection';
import { entitlementSchema } from '../src/domain/access/entitlement';
import { settingsSchema } from '../src/domain/settings';
import { createSavedObject } from '../src/storage/savedObject';
import { createFakeReminders } from '../test/reminders.fake';
import { createFakeBilling } from './billing.fake';
import { createBrowserFiles } from './browserFiles';
import { createFakeMicrophone } from './microphone.fake';
import { createFakeMotionSensors } from './motionSensors.fake';
import { addSampleHistory } from './sampleHistory';
import { createSensorTape } from './sensorTape';

const STORE_MODE_KEY = 'dev.storeMode';
const SAMPLE_HISTORY_DAYS = 150;

function browserStandIns({ clock, sqlite }, sensors) {
  const takeUri = Asset.fromModule(SOUND_ASSETS['arcade-hard']).uri;
  const microphone = createFakeMicrophone((name) => `${takeUri}#${name}`);
  // The file that stands in for a take has no silence before its sound.
  microphone.room.clapAtMs = 0;

  return {
    ...createBrowserFiles(sqlite),
    accelerometer: sensors.accelerometer,
    gyroscope: sensors.gyroscope,
    keepAwake: { hold() {}, release() {} },
    recorder: microphone.recorder,
    reminders: createFakeReminders(clock),
    soundFiles: microphone.soundFiles,
    timePicker: {
      pick: async (time) =>
        settingsSchema.shape.reminderTime.parse(window.prompt('Time, as HH:mm', time) ?? time),
    },
  };
}

/** The real services with stand-ins handed in, and what the dev panel can do to them. */
export function createWorkbench(real) {
  const { clock, storage } = real;
  const billing = createFakeBilling(clock);
  const sensors = Platform.OS === 'web' ? createFakeMotionSensors(clock) : null;
  const standIns = { ...real, billing, ...(sensors && browserStandIns(real, sensors)) };
  const tape = createSensorTape(standIns);
  const services = { ...standIns, ...tape.sensors };

  return {
    services,
    sensors,
    saveTape: tape.save,

    /** A real store remembers a subscription, so the fake picks up where the app left it. */
    async restoreStore() {
      const entitlement = await createSavedObject(
        services,
        'entitlement',
        entitlementSchema,
      ).load();
      const mode = (await storage.getItem(STORE_MODE_KEY)) ?? 'new';
      billing.setMode(mode);
      if (entitlement?.isPro) billing.own(entitlement);
      return mode;
    },

    setStoreMode(mode) {
      billing.setMode(mode);
      billing.announceChange();
      return storage.setItem(STORE_MODE_KEY, mode);
    },

    setDemo: (counters) =>
      storage.setItem('allowance', JSON.stringify({ ...counters, createdAt: clock.now() })),

    async addHistory() {
      const database = await openDatabase(services.sqlite);
      await database.write((db) => addSampleHistory(db, services, SAMPLE_HISTORY_DAYS));
    },
  };
}
