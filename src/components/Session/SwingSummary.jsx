import { Divider, useTheme } from 'react-native-paper';
import { SPORT_LABELS, UNIT_LABELS } from '../../constants/labels.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { fastestOf, hitScoreOf } from '../../domain/swing/summary';
import { formatCount, formatDuration, nounFor } from '../../helpers/format.helper';
import { useSettings } from '../../hooks/useSettings';
import { Figure, SpeedFigure } from '../Figure';
import { Legend } from '../Legend';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { StrokeTable } from './StrokeTable';
import { SwingBars } from './SwingBars';

/** `session` is `{ id, kind, sport, practiceSec, hitSpeedMps }`, just played or from the history. */
export function SwingSummary({ session, swings, showsSpeeds }) {
  const theme = useTheme();
  const { units } = useSettings().settings;
  const { hits, tries } = hitScoreOf(swings);
  const marksHits = SESSION_KINDS[session.kind].hasHits && tries > 0;

  return (
    <Panel>
      <Note variant="titleSmall">
        {SPORT_LABELS[session.sport]} · {formatDuration(session.practiceSec)}
      </Note>
      <Row>
        <Figure
          variant="displayMedium"
          label={nounFor(swings.length, 'Swing')}
          value={formatCount(swings.length)}
        />
        {showsSpeeds && (
          <SpeedFigure variant="displayMedium" label="Best" swing={fastestOf(swings)} />
        )}
      </Row>
      <SwingBars
        swings={swings}
        marksHits={marksHits}
        hitSpeedMps={session.hitSpeedMps}
        height={72}
      />
      {marksHits && (
        <Legend entries={{ [`${hits} of ${tries} at hit speed`]: theme.colors.primary }} />
      )}
      <Divider />
      <StrokeTable session={session} swings={swings} showsSpeeds={showsSpeeds} />
      {showsSpeeds && (
        <Note variant="bodySmall">
          Estimated ball speeds in {UNIT_LABELS[units]}. The change is in your average since last
          time.
        </Note>
      )}
    </Panel>
  );
}
