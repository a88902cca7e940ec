import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeDataFiles } from '../../dev/dataFiles.fake';
import { createFakeMicrophone } from '../../dev/microphone.fake';
import { createFakeMotionSensors } from '../../dev/motionSensors.fake';
import { createEmitter } from '../../src/helpers/emitter.helper';
import { createClock } from '../../src/services/clock.service';
import { createFakeReminders } from '../reminders.fake';
import { createFakeDisk } from './disk.fake';
import { createFakeSounds } from './sounds.fake';
import { createFakeSpeech } from './speech.fake';
import { createFakeSqlite } from './sqlite.fake';
import { createFakeStorage } from './storage.fake';

function createFakeAppState() {
  const changes = createEmitter();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe: changes.subscribe,
    setActive(value) {
      isActive = value;
      changes.emit(value);
    },
  };
}

/** A phone that outlives the app on it: its `services`, and the handles that tests work them by. */
export function createPhone({
  store = 'new',
  saved = {},
  databaseFile,
  uses24Hours = true,
  clock = createClock(),
} = {}) {
  const disk = createFakeDisk();
  const sensors = createFakeMotionSensors(clock);
  const microphone = createFakeMicrophone();
  const storage = createFakeStorage(disk);
  const sqlite = createFakeSqlite(disk, databaseFile);
  // The file that the player will pick, and the folder: a Map by name, or null to cancel.
  const pickers = { file: null, folder: new Map() };
  const seen = {
    reported: [],
    links: [],
    vibrations: 0,
    isAwake: false,
    sendsReports: false,
  };
  for (const [key, value] of Object.entries(saved)) storage.items.set(key, JSON.stringify(value));

  const services = {
    clock,
    storage,
    accelerometer: sensors.accelerometer,
    appState: createFakeAppState(),
    billing: createFakeBilling(clock, store),
    crashReports: {
      isAvailable: true,
      setEnabled: (isEnabled) => (seen.sendsReports = isEnabled),
      noteScreen() {},
      report(error) {
        console.warn(error);
        if (seen.sendsReports) seen.reported.push(error.message);
      },
    },
    dataFiles: createFakeDataFiles({
      files: sqlite.files,
      onWrite: disk.write,
      pickers: {
        open: async () => pickers.file,
        folder: async () =>
          pickers.folder && ((name, pieces) => pickers.folder.set(name, Buffer.concat(pieces))),
      },
    }),
    gyroscope: sensors.gyroscope,
    haptics: { hit: () => (seen.vibrations += 1), tick() {} },
    ids: { next: randomUUID },
    keepAwake: { hold: () => (seen.isAwake = true), release: () => (seen.isAwake = false) },
    links: {
      openAppSettings: async () => seen.links.push('app settings'),
      openSubscription: async (productId) => seen.links.push(productId),
    },
    locale: { uses24Hours: () => uses24Hours },
    recorder: microphone.recorder,
    reminders: createFakeReminders(clock),
    soundFiles: microphone.soundFiles,
    sounds: createFakeSounds(),
    speech: createFakeSpeech(),
    sqlite,
    timePicker: { answer: null, pick: async () => services.timePicker.answer },
  };

  return { ...services, services, disk, sensors, microphone, pickers, seen };
}
