import { useStore } from 'zustand';
import { PHASES } from '../../constants/session.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { byStroke, fastestOf } from '../../domain/swing/summary';
import { formatSpeed } from '../../helpers/format.helper';
import { useShowsSpeeds } from '../../hooks/useShowsSpeeds';
import { Callout } from '../Callout';
import { GoalPanel } from '../GoalPanel';
import { Placeholder } from '../Placeholder';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { TabTitle } from '../TopBar';
import { BestReplays } from './BestReplays';
import { LevelOffer } from './LevelOffer';
import { SessionControls } from './SessionControls';
import { SwingSummary } from './SwingSummary';

/** The screen that ends a session. One that the player stopped can be taken up again. */
export function SessionSummary({ session, title, message, results, onDone, children }) {
  const live = useStore(session.live);
  const { kind, settings } = session;
  const showsSpeeds = useShowsSpeeds(session);
  const records = showsSpeeds ? byStroke(live.swings.filter((swing) => swing.record)) : [];
  const played = {
    id: session.id,
    kind,
    sport: settings.sport,
    practiceSec: session.practiceSec(),
    hitSpeedMps: session.hitSpeedMps,
  };
  const hasSwings = live.swings.length > 0;
  const keepGoing = { icon: 'play', label: 'Keep going', action: session.start };
  const done = { icon: 'check', label: 'Done', action: onDone, isMain: true };

  return (
    <Screen>
      <TabTitle title={title} />
      <ScreenBody>
        {message && <Callout icon="information" message={message} />}
        {records.map(([stroke, swings]) => (
          <Callout
            key={stroke}
            icon="trophy"
            title="New record!"
            message={`Your fastest ${settings.sport} ${stroke} yet: ${formatSpeed(fastestOf(swings), settings.units)}.`}
          />
        ))}
        {results}
        {hasSwings ? (
          <SwingSummary session={played} swings={live.swings} showsSpeeds={showsSpeeds} />
        ) : (
          <Placeholder
            icon="tennis-ball"
            title="No swings this time"
            message="A session with no swings isn’t saved."
          />
        )}
        {hasSwings && SESSION_KINDS[kind].hasHits && (
          <LevelOffer swings={live.swings} playedLevel={settings.level} />
        )}
        {hasSwings && SESSION_KINDS[kind].offersReplays && (
          <BestReplays session={session} swings={live.swings} />
        )}
        <GoalPanel />
        {children}
      </ScreenBody>
      <ScreenFooter>
        <SessionControls
          session={session}
          hasHint={false}
          controls={live.run.phase === PHASES.stopped ? [keepGoing, done] : [done]}
        />
      </ScreenFooter>
    </Screen>
  );
}
