import { UNIT_LABELS } from '../../constants/labels.constants';
import { speedChangeOf } from '../../domain/swing/units';
import { formatChange, formatSpeedNumber, NO_FIGURE } from '../../helpers/format.helper';
import { useGate } from '../../hooks/useGate';
import { useSettings } from '../../hooks/useSettings';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { colors } from '../../theme';
import { ActionButton } from '../ActionButton';
import { Legend } from '../Legend';
import { Table } from '../Table';
import { faceTextOf, pathTextOf } from './readingText';

function angleRow(name, textOf, [then, now]) {
  const cells = [then, now].map((degrees) => (degrees === null ? NO_FIGURE : textOf(degrees)));
  const change = then === null || now === null ? null : Math.round(now) - Math.round(then);
  return [name, ...cells, formatChange(change, '°')];
}

/** The earlier of two replays against the later. */
export function Comparison({ replay, other, showsSpeeds }) {
  const { units } = useSettings().settings;
  const { formatMoment } = useTimeFormat();
  const pair = [other, replay].sort((a, b) => a.createdAt - b.createdAt);
  const gate = useGate();

  const figures = [
    [
      `Ball, ${UNIT_LABELS[units]}`,
      ...pair.map((each) => formatSpeedNumber(each, units)),
      formatChange(speedChangeOf(...pair, units)),
    ],
    angleRow(
      'Path',
      pathTextOf,
      pair.map((each) => each.pathDeg),
    ),
    angleRow(
      'Face',
      faceTextOf,
      pair.map((each) => each.faceDeg),
    ),
  ];

  return (
    <>
      {showsSpeeds ? (
        <Table headings={['Then', 'Now', 'Change']} rows={figures} />
      ) : (
        <ActionButton mode="contained-tonal" icon="lock" onPress={() => gate('speeds')}>
          See what changed
        </ActionButton>
      )}
      <Legend
        entries={{
          [`${pair[0] === other ? 'Then' : 'Now'}, in grey: ${formatMoment(other.createdAt)}`]:
            colors.silver,
        }}
      />
    </>
  );
}
