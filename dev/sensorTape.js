import { saveToPickedFolder } from '../src/backup/databaseFiles';
import { valueAt } from '../src/domain/motion/series';
import { mixed } from '../src/domain/motion/vector';
import { MINUTE_MS } from '../src/domain/progress/dates';
import { csvOfSamples } from './motion/recording';

/** Passes both sensors on to the app, and keeps the last minute of what it was given. */
export function createSensorTape(services) {
  const readings = { gyroscope: [], accelerometer: [] };

  const taped = (sensor) => ({
    ...services[sensor],
    subscribe: (listener) =>
      services[sensor].subscribe((reading) => {
        const kept = readings[sensor];
        kept.push(reading);
        while (reading.tMs - kept[0].tMs > MINUTE_MS) kept.shift();
        listener(reading);
      }),
  });

  /** Resolves to the recording's name, or to null if no folder was picked. */
  async function save() {
    const { gyroscope: turns, accelerometer: accelerations } = readings;
    if (turns.length === 0 || accelerations.length === 0) throw new Error('Play a session first');

    const samples = turns.map((turn) => ({
      tMs: turn.tMs - turns[0].tMs,
      turn,
      acceleration: valueAt(accelerations, turn.tMs, mixed),
    }));
    return saveToPickedFolder(services, { prefix: 'thwock-sensors', extension: 'csv' }, (file) =>
      services.dataFiles.append(file, csvOfSamples(samples)),
    );
  }

  return {
    sensors: { gyroscope: taped('gyroscope'), accelerometer: taped('accelerometer') },
    save,
  };
}
