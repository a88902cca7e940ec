import { useTheme } from 'react-native-paper';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { averageOf, fastestOf, hitScoreOf } from '../../domain/swing/summary';
import { formatCount, formatPercent } from '../../helpers/format.helper';
import { Figure, SpeedFigure } from '../Figure';
import { Legend } from '../Legend';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { SwingBars } from './SwingBars';

export function SwingSummary({ swings, kind, showsSpeeds }) {
  const theme = useTheme();
  const { hits, tries } = hitScoreOf(swings);
  const marksHits = SESSION_KINDS[kind].hasHits && tries > 0;

  return (
    <Panel>
      <Row>
        <Figure variant="displayMedium" label="Swings" value={formatCount(swings.length)} />
        {marksHits && (
          <Figure variant="displayMedium" label="Hit rate" value={formatPercent(hits / tries)} />
        )}
      </Row>
      {showsSpeeds && (
        <Row>
          <SpeedFigure label="Best" swing={fastestOf(swings)} />
          <SpeedFigure label="Average" swing={averageOf(swings)} />
        </Row>
      )}
      <SwingBars swings={swings} marksHits={marksHits} />
      {marksHits && (
        <Legend entries={{ Hit: theme.colors.primary, Silent: theme.colors.outline }} />
      )}
      {showsSpeeds && <Note variant="bodySmall">Ball speeds are estimates for a clean hit.</Note>}
    </Panel>
  );
}
