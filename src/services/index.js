import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createAppState } from './appState.service';
import { createBilling } from './billing.service';
import { createClock } from './clock.service';
import { createCrashReports } from './crashReports.service';
import { createDataFiles } from './dataFiles.service';
import { createHaptics } from './haptics.service';
import { createKeepAwake } from './keepAwake.service';
import { createLinks } from './links.service';
import { createLocale } from './locale.service';
import { createRecorder } from './recorder.service';
import { createReminders } from './reminders.service';
import { createAccelerometer, createGyroscope } from './sensors.service';
import { createSoundFiles } from './soundFiles.service';
import { createSounds } from './sounds.service';
import { createSpeech } from './speech.service';
import { createSqlite } from './sqlite.service';
import { createTimePicker } from './timePicker.service';

/** All that the app asks of the phone. */
export function createServices() {
  const clock = createClock();
  const locale = createLocale();
  const storage = AsyncStorage;
  const crashReports = createCrashReports({
    dsn: Constants.expoConfig?.extra?.sentryDsn,
    version: Constants.expoConfig?.version,
  });
  const { report } = crashReports;

  return {
    clock,
    storage,
    crashReports,
    accelerometer: createAccelerometer(),
    appState: createAppState(),
    billing: createBilling(requireOptionalNativeModule('PlayBilling'), {
      clock,
      storage,
      crashReports,
    }),
    dataFiles: createDataFiles(),
    gyroscope: createGyroscope(requireOptionalNativeModule('GyroscopeRange')),
    haptics: createHaptics(report),
    ids: { next: randomUUID },
    keepAwake: createKeepAwake(report),
    links: createLinks(),
    locale,
    recorder: createRecorder(),
    reminders: createReminders({ clock, storage, crashReports }),
    soundFiles: createSoundFiles(),
    sounds: createSounds(report),
    speech: createSpeech(report),
    sqlite: createSqlite(),
    timePicker: createTimePicker(locale),
  };
}
