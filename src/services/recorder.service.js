import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

const METER_INTERVAL_MS = 25;

const OPTIONS = {
  extension: '.m4a',
  outputFormat: 'mpeg4',
  audioEncoder: 'aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 128_000,
  isMeteringEnabled: true,
};

export const createRecorder = () => ({
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  /**
   * Records until `maxMs` have passed or `signal` aborts, and resolves to the file's URI.
   * Meanwhile `onLevel` gets `{ tMs, db }`, the peak since the reading before.
   */
  async record({ maxMs, signal, onLevel }) {
    const recorder = new AudioModule.AudioRecorder(OPTIONS);
    let subscription;
    let meter;

    try {
      await recorder.prepareToRecordAsync();
      return await new Promise((resolve, reject) => {
        // A stop that fails does not reject: only this event tells.
        subscription = recorder.addListener('recordingStatusUpdate', (status) => {
          if (status.hasError) reject(new Error(status.error));
          else if (status.isFinished) resolve(status.url);
        });
        recorder.record({ forDuration: maxMs / 1000 });

        meter = setInterval(() => {
          const { isRecording, durationMillis, metering } = recorder.getStatus();
          if (!isRecording) return;
          onLevel({ tMs: durationMillis, db: metering });
          if (signal.aborted) {
            clearInterval(meter);
            recorder.stop().catch(reject);
          }
        }, METER_INTERVAL_MS);
      });
    } finally {
      clearInterval(meter);
      subscription?.remove();
      recorder.release();
    }
  },
});
