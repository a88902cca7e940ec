import { useWindowDimensions, View } from 'react-native';
import { hasHits } from '../../domain/swing/summary';
import { newRecordOf } from '../../stores/live.store';
import { styles } from '../../styles/session.styles';
import { SpeedFigure } from '../Figure';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { BigReadout } from './BigReadout';

const ROOMY_SCREEN_DP = 740;

/** The ball's speed gets a line of its own where there is room for it. */
function Speeds({ last, best }) {
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_SCREEN_DP;

  return (
    <Panel style={styles.speeds}>
      {isRoomy && (
        <Row>
          <SpeedFigure centered variant="displayMedium" swing={last} />
        </Row>
      )}
      <Row style={styles.figures}>
        {!isRoomy && <SpeedFigure centered swing={last} />}
        <SpeedFigure centered swing={last} field="headSpeedMs" />
        <SpeedFigure centered swing={best} label="Session best" />
      </Row>
    </Panel>
  );
}

function Verdict({ live, kind, showsSpeeds }) {
  const last = live.swings.at(-1);
  if (live.phase === 'paused') return <Tag icon="pause">Paused</Tag>;
  if (!last) return <Note variant="titleMedium">Swing when you’re ready</Note>;
  if (showsSpeeds && newRecordOf(live) === last) return <Tag icon="trophy">New record!</Tag>;
  if (!hasHits(kind)) return <Note variant="titleMedium">Keep it flowing</Note>;
  return last.hit ? (
    <Tag icon="tennis-ball">Thwock!</Tag>
  ) : (
    <Note variant="titleMedium">Silent. Loosen up and whip it</Note>
  );
}

export function HittingReadout({ live, kind, showsSpeeds }) {
  const { swings, best } = live;
  const last = swings.at(-1);

  return (
    <>
      <BigReadout
        value={swings.length}
        caption={swings.length === 1 ? 'swing' : 'swings'}
        isLit={last?.hit}
      />
      <View style={styles.verdict}>
        <Verdict live={live} kind={kind} showsSpeeds={showsSpeeds} />
      </View>
      {showsSpeeds && <Speeds last={last} best={best} />}
    </>
  );
}
