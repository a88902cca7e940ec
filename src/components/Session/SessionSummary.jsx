import { useStore } from 'zustand';
import { formatSpeed } from '../../helpers/format.helper';
import { newRecordOf } from '../../stores/live.store';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Placeholder } from '../Placeholder';
import { Fill, Row } from '../Row';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { TabTitle } from '../TopBar';
import { LevelOffer } from './LevelOffer';
import { SwingSummary } from './SwingSummary';

/** The screen that ends a session. Without `onKeepGoing`, it cannot be taken up again. */
export function SessionSummary({ session, kind, title, message, onKeepGoing, onDone, children }) {
  const live = useStore(session.live);
  const { settings, showsSpeeds } = session;
  const record = showsSpeeds && newRecordOf(live);
  const hasSwings = live.swings.length > 0;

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
        {hasSwings && kind !== 'rally' && (
          <LevelOffer swings={live.swings} playedLevel={settings.level} />
        )}
        {children}
      </ScreenBody>
      <ScreenFooter>
        <Row>
          {onKeepGoing && (
            <Fill>
              <ActionButton mode="contained-tonal" onPress={onKeepGoing}>
                Keep going
              </ActionButton>
            </Fill>
          )}
          <Fill>
            <ActionButton onPress={onDone}>Done</ActionButton>
          </Fill>
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
