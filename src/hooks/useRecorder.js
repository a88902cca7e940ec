import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { loudnessOf, MAX_TAKE_MS, onsetMsOf } from '../domain/sound/onset';
import { useCore } from './useCore';
import { useOneAtATime } from './useOneAtATime';
import { useUnmountSignal } from './useUnmountSignal';

/** One take at a time from the microphone. `problem` is "denied", "silent", "failed" or null. */
export function useRecorder() {
  const { appState, crashReports, ids, recorder, soundFiles } = useCore().services;
  const { run, isBusy } = useOneAtATime();
  const [{ take, problem }, setResult] = useState({});
  const [secondsLeft, setSecondsLeft] = useState(null);
  const loudness = useSharedValue(0);
  const stopper = useRef(null);
  const unmounted = useUnmountSignal();
  const stop = () => stopper.current.abort();

  function recordWhileActive(options) {
    const unsubscribe = appState.subscribe((isActive) => {
      if (!isActive) stop();
    });
    return recorder.record(options).finally(unsubscribe);
  }

  async function recordTake(signal) {
    if (!(await recorder.requestPermission())) return { problem: 'denied' };
    if (signal.aborted) return {};

    const levels = [];
    function onLevel(level) {
      levels.push(level);
      setSecondsLeft(Math.max(1, Math.ceil((MAX_TAKE_MS - level.tMs) / 1000)));
      loudness.set(loudnessOf(level.db));
    }
    const uri = await recordWhileActive({ maxMs: MAX_TAKE_MS, signal, onLevel });

    const onsetMs = onsetMsOf(levels);
    if (onsetMs !== null && !unmounted.aborted) return { take: { id: ids.next(), uri, onsetMs } };
    soundFiles.remove(uri);
    return { problem: 'silent' };
  }

  const record = () =>
    run(async () => {
      stopper.current = new AbortController();
      setResult({});
      setSecondsLeft(MAX_TAKE_MS / 1000);
      try {
        setResult(await recordTake(stopper.current.signal));
      } catch (error) {
        crashReports.report(error);
        setResult({ problem: 'failed' });
      }
      loudness.set(0);
    });

  useEffect(() => () => stopper.current?.abort(), []);

  // A take is a temporary file. Keeping it makes a copy.
  useEffect(
    () => () => {
      if (take) soundFiles.remove(take.uri);
    },
    [take, soundFiles],
  );

  return { isRecording: isBusy, secondsLeft, take, problem, loudness, record, stop };
}
