import { useEffect } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { CapturePrompt } from '../../components/Replays/CapturePrompt';
import { CaptureSetup } from '../../components/Replays/CaptureSetup';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Countdown } from '../../components/Session/Countdown';
import { SensorWarning } from '../../components/Session/SensorWarning';
import { SessionControls } from '../../components/Session/SessionControls';
import { SessionHeading } from '../../components/Session/SessionHeading';
import { TopBar } from '../../components/TopBar';
import { SESSION_LABELS, STROKE_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useSession } from '../../hooks/useSession';
import { createCaptureSession } from '../../session/captureSession';

const SETUP_PHASES = ['loading', 'picking', 'noStroke', 'neverStill'];
const SWINGING_PHASES = ['countdown', 'steadying', 'ready', 'following', 'saving'];

export function CaptureScreen({ navigation }) {
  const { session, live } = useSession(createCaptureSession);
  const { phase } = live;
  useBackGuard(session, SWINGING_PHASES.includes(phase) ? session.cancel : null);

  useEffect(() => {
    // The replay that spends the demo keeps its numbers until it is closed.
    if (phase === 'saved') {
      navigation.replace(ROUTES.viewer, { id: session.replayId, keepsSpeeds: session.showsSpeeds });
    }
  }, [navigation, phase, session]);

  if (SETUP_PHASES.includes(phase)) return <CaptureSetup session={session} live={live} />;

  if (phase === 'unsaved') {
    return (
      <Screen>
        <TopBar title={SESSION_LABELS.analysis} />
        <Placeholder
          icon="database-alert"
          title="Your replay isn’t saved yet"
          message="Free some storage and come back. It is saved as soon as there is room."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <SessionHeading
        sport={session.settings.sport}
        title={SESSION_LABELS.analysis}
        detail={STROKE_LABELS[live.stroke]}
      />
      <ScreenBody>
        <SensorWarning health={live.sensorHealth} />
        {phase === 'countdown' ? (
          <Countdown secondsLeft={live.secondsLeft} />
        ) : (
          <CapturePrompt phase={phase} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <SessionControls
          session={session}
          controls={[{ icon: 'close', label: 'Cancel', action: session.cancel }]}
        />
      </ScreenFooter>
    </Screen>
  );
}
