import { useState } from 'react';
import { DEMO } from '../../src/domain/access/allowance';
import { STORE_MODES } from '../billing.fake';
import { DevButton, DevSection } from './DevControls';
import { MotionControls } from './MotionControls';

export const FRAMES = [
  { width: 390, height: 800 },
  { width: 360, height: 640 },
  { width: 412, height: 915 },
];

const SPENT_DEMO = { swingsLeft: 0, workoutsLeft: 0, replaysLeft: 0 };

function TapeControls({ saveTape }) {
  const [status, setStatus] = useState('taped during sessions');
  const save = () =>
    saveTape().then(
      (name) => setStatus(name ?? 'not saved'),
      (error) => setStatus(error.message),
    );

  return (
    <DevSection title={`Sensors: ${status}`}>
      <DevButton label="Save the last minute" onPress={save} />
    </DevSection>
  );
}

export function DevPanel({ workbench, storeMode, onStoreMode, frame, onFrame, restartAfter }) {
  return (
    <>
      {workbench.sensors && (
        <MotionControls sensors={workbench.sensors} restartAfter={restartAfter} />
      )}
      <TapeControls saveTape={workbench.saveTape} />
      <DevSection title="Store">
        {STORE_MODES.map((mode) => (
          <DevButton
            key={mode}
            label={mode}
            isOn={mode === storeMode}
            onPress={() => onStoreMode(mode)}
          />
        ))}
      </DevSection>
      <DevSection title="Data">
        <DevButton
          label="Reset the demo"
          onPress={() => restartAfter(() => workbench.setDemo(DEMO))}
        />
        <DevButton
          label="Spend the demo"
          onPress={() => restartAfter(() => workbench.setDemo(SPENT_DEMO))}
        />
        <DevButton label="Add sample history" onPress={() => restartAfter(workbench.addHistory)} />
      </DevSection>
      {frame && (
        <DevSection title="Phone size">
          {FRAMES.map((size) => (
            <DevButton
              key={size.width}
              label={`${size.width} × ${size.height}`}
              isOn={size === frame}
              onPress={() => onFrame(size)}
            />
          ))}
        </DevSection>
      )}
    </>
  );
}
