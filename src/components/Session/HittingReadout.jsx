import { View } from 'react-native';
import { newRecordOf } from '../../stores/live.store';
import { styles } from '../../styles/Session/hittingReadout.styles';
import { SpeedFigure } from '../Figure';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { BigReadout } from './BigReadout';

function Verdict({ live, kind, showsSpeeds }) {
  const last = live.swings.at(-1);
  if (live.phase === 'paused') return <Tag icon="pause">Paused</Tag>;
  if (!last) return <Note variant="titleMedium">Swing when you’re ready</Note>;
  if (showsSpeeds && newRecordOf(live) === last) return <Tag icon="trophy">New record!</Tag>;
  if (kind === 'rally') return <Note variant="titleMedium">Keep it flowing</Note>;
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
      {showsSpeeds && (
        <Panel style={styles.speeds}>
          <Row>
            <SpeedFigure centered variant="displayMedium" swing={last} />
          </Row>
          <Row>
            <SpeedFigure centered swing={last} field="headSpeedMs" />
            <SpeedFigure centered swing={best} label="Session best" />
          </Row>
        </Panel>
      )}
    </>
  );
}
