import { useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PHASES } from '../../constants/session.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { fastestOf, isScored } from '../../domain/swing/summary';
import { strokeNameOf } from '../../helpers/format.helper';
import { useShowsSpeeds } from '../../hooks/useShowsSpeeds';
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
        <SpeedFigure centered swing={last} field="headSpeedMps" />
        <SpeedFigure centered swing={best} label="Session best" />
      </Row>
    </Panel>
  );
}

function Verdict({ run, last, kind, showsSpeeds }) {
  if (run.phase === PHASES.paused) return <Tag icon="pause">Paused</Tag>;
  if (!last) return <Note variant="titleMedium">Swing when you’re ready</Note>;
  if (showsSpeeds && last.record) return <Tag icon="trophy">New record!</Tag>;
  if (last.hit) return <Tag icon="tennis-ball">Thwock!</Tag>;

  const wantsSpeed = SESSION_KINDS[kind].hasHits && isScored(last);
  return (
    <Note variant="titleMedium">
      {wantsSpeed ? 'Silent. Loosen up and whip it' : 'Keep it flowing'}
    </Note>
  );
}

export function HittingReadout({ session, live: { run, swings } }) {
  const { kind } = session;
  const showsSpeeds = useShowsSpeeds(session);
  const last = swings.at(-1);

  return (
    <>
      <BigReadout
        value={swings.length}
        caption={swings.length === 1 ? 'swing' : 'swings'}
        isLit={last?.hit}
      />
      <View style={styles.verdict}>
        {last && <Text variant="headlineSmall">{strokeNameOf(last)}</Text>}
        <Verdict run={run} last={last} kind={kind} showsSpeeds={showsSpeeds} />
      </View>
      {showsSpeeds && <Speeds last={last} best={fastestOf(swings)} />}
    </>
  );
}
