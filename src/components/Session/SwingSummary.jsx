import { useTheme } from 'react-native-paper';
import { hasHits, summarise } from '../../domain/swing/summary';
import { formatCount, formatPercent } from '../../helpers/format.helper';
import { Figure, SpeedFigure } from '../Figure';
import { Legend } from '../Legend';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { SwingBars } from './SwingBars';

export function SwingSummary({ swings, kind, showsSpeeds }) {
  const theme = useTheme();
  const { count, hitRate, best, average } = summarise(swings);
  const marksHits = hasHits(kind);

  return (
    <Panel>
      <Row>
        <Figure variant="displayMedium" label="Swings" value={formatCount(count)} />
        {marksHits && (
          <Figure variant="displayMedium" label="Hit rate" value={formatPercent(hitRate)} />
        )}
      </Row>
      {showsSpeeds && (
        <Row>
          <SpeedFigure label="Best" swing={best} />
          <SpeedFigure label="Average" swing={average} />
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
