import { useState } from 'react';
import { repeated } from '../motion/motion';
import { drop, raiseToRead, twirl } from '../motion/moves';
import { motionOfRecording } from '../motion/playback';
import { parseRecording } from '../motion/recording';
import { dink, rally, saturatingWhip, slowPush, volley, whip } from '../motion/strokes';
import { DevButton, DevSection } from './DevControls';

const MOTIONS = {
  'Slow push': () => slowPush(),
  Whip: () => whip(),
  Backhand: () => whip('backhand', 19),
  Topspin: () => whip('topspin', 24),
  Slice: () => whip('slice', 18),
  Serve: () => whip('serve', 27),
  'Underarm serve': () => whip('underarm', 20),
  Saturating: saturatingWhip,
  'Rally of 8': () => rally(8),
  '6 volleys': () => repeated(6, 1500, volley),
  '6 dinks': () => repeated(6, 2500, dink),
  Twirl: twirl,
  Drop: drop,
  'Raise to read': raiseToRead,
};

/** Moves the simulated phone. Only a browser has one. */
export function MotionControls({ sensors, restartAfter }) {
  const [status, setStatus] = useState('Still');
  const [sensor, setSensor] = useState('Working');

  async function play(label, motion) {
    setStatus(`Playing ${label}`);
    await sensors.play(motion);
    setStatus('Still');
  }

  async function playFile({ target }) {
    const [file] = target.files;
    try {
      const samples = parseRecording(await file.text());
      target.value = '';
      await play(file.name, motionOfRecording(samples));
    } catch (error) {
      setStatus(`${file.name}: ${error.message}`);
    }
  }

  function changeSensor(state) {
    const configure = () =>
      sensors.configure({
        missing: state === 'Removed' ? 'gyroscope' : null,
        stalled: state === 'Stalled' ? 'gyroscope' : null,
        rateHz: state === 'Very slow' ? 5 : 200,
      });
    setSensor(state);
    // The app asks once, at launch, whether there is a gyroscope.
    if (state === 'Removed' || sensor === 'Removed') restartAfter(configure);
    else configure();
  }

  return (
    <>
      <DevSection title={`Motion: ${status}`}>
        {Object.entries(MOTIONS).map(([label, motion]) => (
          <DevButton key={label} label={label} onPress={() => play(label, motion())} />
        ))}
        <DevButton label="Hold still" onPress={sensors.stop} />
      </DevSection>
      <DevSection title="Play a recording">
        <input type="file" accept=".csv" aria-label="Recording" onChange={playFile} />
      </DevSection>
      <DevSection title="Gyroscope">
        {['Working', 'Very slow', 'Stalled', 'Removed'].map((state) => (
          <DevButton
            key={state}
            label={state}
            isOn={state === sensor}
            onPress={() => changeSensor(state)}
          />
        ))}
      </DevSection>
    </>
  );
}
