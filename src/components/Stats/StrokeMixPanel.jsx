import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { sum } from '../../domain/math';
import { formatCount, formatPercent } from '../../helpers/format.helper';
import { useStrokeMixQuery } from '../../hooks/queries/useStrokeMixQuery';
import { space } from '../../theme';
import { Meter } from '../Meter';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { QueryResult } from '../QueryResult';
import { Fill, Row } from '../Row';
import { periodTextOf } from './periodText';

function StrokeBars({ strokes }) {
  const total = sum(strokes.map(({ swings }) => swings));
  if (total === 0) return <Note>No strokes in this period</Note>;

  return strokes.map(({ stroke, swings }) => (
    <View key={stroke} accessible style={{ gap: space.xs }}>
      <Row>
        <Fill>
          <Text variant="titleSmall">{STROKE_LABELS[stroke]}</Text>
        </Fill>
        <Note>
          {formatCount(swings)} · {formatPercent(swings / total)}
        </Note>
      </Row>
      <Meter share={swings / total} />
    </View>
  ));
}

export function StrokeMixPanel({ period }) {
  return (
    <Panel title="Stroke mix">
      <Note>{periodTextOf(period)}</Note>
      <QueryResult query={useStrokeMixQuery(period)}>
        {(strokes) => <StrokeBars strokes={strokes} />}
      </QueryResult>
    </Panel>
  );
}
