import { useState } from 'react';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { strokesIn } from '../../domain/sports';
import { spinOf } from '../../domain/swing/measures';
import { labelsOf, replayNameOf } from '../../helpers/format.helper';
import { useUpdateReplay } from '../../hooks/mutations/useUpdateReplay';
import { ActionButton } from '../ActionButton';
import { Choices } from '../Choices';
import { Note } from '../Note';
import { Sheet } from '../Sheet';

export function CorrectStrokeAction({ replay }) {
  const [isOpen, setIsOpen] = useState(false);
  const updateReplay = useUpdateReplay();
  const close = () => setIsOpen(false);

  function correct(stroke) {
    const corrected = { ...replay, stroke };
    const name = replay.name === replayNameOf(replay) ? replayNameOf(corrected) : replay.name;
    updateReplay({ ...corrected, name, spin: spinOf(corrected) }, { onSuccess: close });
  }

  return (
    <>
      <ActionButton mode="text" onPress={() => setIsOpen(true)}>
        Correct the stroke
      </ActionButton>
      {isOpen && (
        <Sheet title="Which stroke was it?" onDismiss={close}>
          <Choices
            label="Stroke"
            labels={labelsOf(strokesIn(replay.sport), STROKE_LABELS)}
            value={replay.stroke}
            onChange={correct}
          />
          <Note>Only this replay changes. The swing in your stats stays as it was.</Note>
        </Sheet>
      )}
    </>
  );
}
