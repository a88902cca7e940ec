import { capitalised } from '../../helpers/words.helper';
import { useGate } from '../../hooks/useGate';
import { space } from '../../theme';
import { ActionButton } from '../ActionButton';
import { Figure, SpeedFigure } from '../Figure';
import { Row } from '../Row';

function faceWordOf(openDeg) {
  if (openDeg === 0) return 'square';
  return openDeg > 0 ? 'open' : 'closed';
}

export function ReplayFigures({ replay, model, showsSpeeds }) {
  const gate = useGate();
  const openDeg = Math.round(model.faceOpenDeg);

  if (!showsSpeeds) {
    return (
      <Row>
        <Figure label="Face" value={capitalised(faceWordOf(openDeg))} />
        <ActionButton mode="contained-tonal" icon="lock" onPress={() => gate('speeds')}>
          See speeds
        </ActionButton>
      </Row>
    );
  }

  return (
    <Row style={{ alignItems: 'flex-start', gap: space.xs }}>
      <SpeedFigure centered swing={replay} label="Ball (est.)" />
      <SpeedFigure centered swing={replay} label="Racket" field="headSpeedMps" />
      <Figure centered label="Face" value={`${Math.abs(openDeg)}°`} unit={faceWordOf(openDeg)} />
    </Row>
  );
}
