import { useNavigation } from '@react-navigation/native';
import { extent, mean } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { Text } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { progressOf } from '../../domain/progress/strokeProgress';
import {
  capitalised,
  comparisonOf,
  formatDate,
  formatSpeed,
  formatSpeedNumber,
} from '../../helpers/format.helper';
import { useRecordsQuery } from '../../hooks/queries/useRecordsQuery';
import { useStrokeDaysQuery } from '../../hooks/queries/useStrokeDaysQuery';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { styles } from '../../styles/stats.styles';
import { colors } from '../../theme';
import { Callout } from '../Callout';
import { Note } from '../Note';
import { QueryResult } from '../QueryResult';
import { Fill } from '../Row';
import { RowGroup } from '../RowGroup';
import { Tappable } from '../Tappable';

const SPARK = { width: 96, height: 40, inset: 4 };

function Sparkline({ days, color }) {
  const speeds = days.map(({ figure }) => figure.headSpeedMps);
  const x = scaleLinear([0, speeds.length - 1], [SPARK.inset, SPARK.width - SPARK.inset]);
  // At least a tenth each way, so that a steady stroke does not look like a wild one.
  const y = scaleLinear(extent([...speeds, 0.9 * mean(speeds), 1.1 * mean(speeds)]), [
    SPARK.height - SPARK.inset,
    SPARK.inset,
  ]);

  return (
    <Svg width={SPARK.width} height={SPARK.height}>
      <Path
        d={line((_, index) => x(index), y)(speeds)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={x(speeds.length - 1)} cy={y(speeds.at(-1))} r={SPARK.inset} fill={color} />
    </Svg>
  );
}

/** How one stroke is going: "Forehand 54 km/h, up 3 on last week, best 61". */
export function StrokeCard({ sport, stroke, days, onPress }) {
  const { units } = useSettings().settings;
  const record = useRecordsQuery(sport).data?.[stroke];
  const { figure, change, isCurrent } = progressOf(days, { today: useToday(), units });
  const headline = `${STROKE_LABELS[stroke]} ${formatSpeed(figure, units)}`;
  const details = [
    change !== null && comparisonOf(change, 'last week'),
    !isCurrent && `on ${formatDate(days.at(-1).date)}`,
    record && `best ${formatSpeedNumber(record, units)}`,
  ].filter(Boolean);

  return (
    <Tappable
      aria-label={[headline, ...details].join(', ')}
      style={styles.strokeCard}
      onPress={onPress}
    >
      <Fill>
        <Text variant="titleLarge">{headline}</Text>
        {details.length > 0 && <Note>{capitalised(details.join(', '))}</Note>}
      </Fill>
      <Sparkline days={days} color={colors.court[sport]} />
    </Tappable>
  );
}

export function StrokeCards({ sport }) {
  const navigation = useNavigation();

  const cardsOf = (played) =>
    Object.entries(played).map(([stroke, days]) => (
      <StrokeCard
        key={stroke}
        sport={sport}
        stroke={stroke}
        days={days}
        onPress={() => navigation.navigate(ROUTES.stroke, { sport, stroke })}
      />
    ));

  return (
    <QueryResult query={useStrokeDaysQuery(sport)}>
      {(played) =>
        Object.keys(played).length > 0 ? (
          <RowGroup>{cardsOf(played)}</RowGroup>
        ) : (
          <Callout
            icon="chart-line"
            message={`Each ${sport} stroke gets a card here once you’ve played it.`}
          />
        )
      }
    </QueryResult>
  );
}
