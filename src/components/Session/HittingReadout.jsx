import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { PHASES } from '../../constants/session.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { fastestOf, isScored } from '../../domain/swing/summary';
import { nounFor, recordNameOf, speedLabelsOf, strokeNameOf } from '../../helpers/format.helper';
import { useShowsSpeeds } from '../../hooks/useShowsSpeeds';
import { styles } from '../../styles/session.styles';
import { SpeedFigure } from '../Figure';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Fill, Row } from '../Row';
import { Tag } from '../Tag';
import { BigReadout } from './BigReadout';
import { HitGauge } from './HitGauge';
import { SwingBars } from './SwingBars';

const RECENT_SWINGS = 10;

/** The ball's speed gets a line of its own where there is room for it. */
function Speeds({ swings, sport, isRoomy }) {
  const labels = speedLabelsOf(sport);
  const last = swings.at(-1);
  // Three lower bounds with their units do not fit across a small phone at full size.
  const variant = !isRoomy && fastestOf(swings)?.saturated ? 'titleLarge' : 'displaySmall';

  return (
    <>
      {isRoomy && (
        <Row>
          <SpeedFigure centered variant="displayMedium" swing={last} label={labels.ballSpeedMps} />
        </Row>
      )}
      <Row style={styles.figures}>
        {!isRoomy && (
          <SpeedFigure centered variant={variant} swing={last} label={labels.ballSpeedMps} />
        )}
        <SpeedFigure
          centered
          variant={variant}
          swing={last}
          label={labels.headSpeedMps}
          field="headSpeedMps"
        />
        <SpeedFigure centered variant={variant} swing={fastestOf(swings)} label="Session best" />
      </Row>
    </>
  );
}

function Verdict({ run, last, wantsSpeed, showsSpeeds }) {
  if (run.phase === PHASES.paused) return <Tag icon="pause">Paused</Tag>;
  if (!last) return <Note variant="titleMedium">Swing when you’re ready</Note>;
  if (showsSpeeds && last.record) return <Tag icon="trophy">{recordNameOf(last)}!</Tag>;
  if (last.hit) return <Tag icon="tennis-ball">Thwock!</Tag>;
  return <Note variant="titleSmall">{wantsSpeed ? 'Silent. Whip it!' : 'Keep it flowing'}</Note>;
}

export function HittingReadout({ session, live: { run, swings }, isRoomy }) {
  const { hasHits } = SESSION_KINDS[session.kind];
  const showsSpeeds = useShowsSpeeds(session);
  const last = swings.at(-1);
  const wantsSpeed = hasHits && isScored(last ?? { stroke: run.pick });

  return (
    <>
      <BigReadout value={swings.length} unit={nounFor(swings.length, 'swing')} isLit={last?.hit} />
      <View style={styles.verdict}>
        {last && <Text variant="titleLarge">{strokeNameOf(last)}</Text>}
        <Verdict run={run} last={last} wantsSpeed={wantsSpeed} showsSpeeds={showsSpeeds} />
      </View>
      {showsSpeeds && (
        <Panel style={!isRoomy && styles.compactSpeeds}>
          <Speeds isRoomy={isRoomy} swings={swings} sport={session.settings.sport} />
          {hasHits && (
            <Row>
              {wantsSpeed && <HitGauge last={last} session={session} />}
              <Fill>
                <SwingBars
                  swings={swings.slice(-RECENT_SWINGS)}
                  minSlots={RECENT_SWINGS}
                  marksHits={wantsSpeed}
                  hitSpeedMps={session.hitSpeedMps}
                  height={36}
                />
              </Fill>
            </Row>
          )}
        </Panel>
      )}
    </>
  );
}
