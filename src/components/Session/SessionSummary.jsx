import { useStore } from 'zustand';
import { hasHits } from '../../domain/swing/summary';
import { formatSpeed } from '../../helpers/format.helper';
import { newRecordOf } from '../../stores/live.store';
import { Callout } from '../Callout';
import { GoalPanel } from '../GoalPanel';
import { Placeholder } from '../Placeholder';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { TabTitle } from '../TopBar';
import { LevelOffer } from './LevelOffer';
import { SessionControls } from './SessionControls';
import { SwingSummary } from './SwingSummary';

/** The screen that ends a session. Without `onKeepGoing`, it cannot be taken up again. */
export function SessionSummary({ session, kind, title, message, onKeepGoing, onDone, children }) {
  const live = useStore(session.live);
  const { settings, showsSpeeds } = session;
  const record = showsSpeeds && newRecordOf(live);
  const hasSwings = live.swings.length > 0;
  const keepGoing = { icon: 'play', label: 'Keep going', action: onKeepGoing };
  const done = { icon: 'check', label: 'Done', action: onDone, isMain: true };

  return (
    <Screen>
      <TabTitle title={title} />
      <ScreenBody>
        {message && <Callout icon="information" message={message} />}
        {record && (
          <Callout
            icon="trophy"
            title="New record!"
            message={`Your fastest ${settings.sport} ball yet: ${formatSpeed(record.ballSpeedMs, record.saturated, settings.units)}.`}
          />
        )}
        {hasSwings ? (
          <SwingSummary swings={live.swings} kind={kind} showsSpeeds={showsSpeeds} />
        ) : (
          <Placeholder
            icon="tennis-ball"
            title="No swings this time"
            message="A session with no swings isn’t saved."
          />
        )}
        {hasSwings && hasHits(kind) && (
          <LevelOffer swings={live.swings} playedLevel={settings.level} />
        )}
        <GoalPanel />
        {children}
      </ScreenBody>
      <ScreenFooter>
        <SessionControls
          session={session}
          hasHint={false}
          controls={onKeepGoing ? [keepGoing, done] : [done]}
        />
      </ScreenFooter>
    </Screen>
  );
}
