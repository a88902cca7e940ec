import { useEffect } from 'react';
import { CapturePrompt } from '../../components/Replays/CapturePrompt';
import { CaptureSetup } from '../../components/Replays/CaptureSetup';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Countdown } from '../../components/Session/Countdown';
import { SessionControls } from '../../components/Session/SessionControls';
import { SessionHeading } from '../../components/Session/SessionHeading';
import { TopBar } from '../../components/TopBar';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { PHASES } from '../../constants/session.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { AUTO } from '../../domain/sports';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useSession } from '../../hooks/useSession';
import { isCountingDown, isRunning } from '../../reducers/run.reducer';
import { captureMode } from '../../session/modes/captureMode';

export function CaptureScreen({ route, navigation }) {
  const { session, live } = useSession((settings) => captureMode(settings, route.params));
  const { run, savedReplayId } = live;

  useBackGuard(session, isRunning(run) ? session.stop : null);

  useEffect(() => {
    if (!savedReplayId) return;
    const { beganWithSpeeds } = session;
    navigation.replace(ROUTES.viewer, { id: savedReplayId, isJustCaptured: true, beganWithSpeeds });
  }, [navigation, savedReplayId, session]);

  if (run.phase === PHASES.finished) {
    return (
      <Screen>
        <TopBar title={SESSION_KINDS.analysis.label} />
        <CapturePrompt run={run} />
      </Screen>
    );
  }
  if (!isRunning(run)) return <CaptureSetup session={session} run={run} />;

  return (
    <Screen>
      <SessionHeading
        sport={session.settings.sport}
        title={SESSION_KINDS.analysis.label}
        detail={run.pick === AUTO ? 'Any stroke' : STROKE_LABELS[run.pick]}
      />
      <ScreenBody>
        {isCountingDown(run) ? <Countdown run={run} /> : <CapturePrompt run={run} />}
      </ScreenBody>
      <ScreenFooter>
        <SessionControls
          session={session}
          controls={[{ icon: 'close', label: 'Cancel', action: session.stop }]}
        />
      </ScreenFooter>
    </Screen>
  );
}
