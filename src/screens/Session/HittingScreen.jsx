import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Countdown } from '../../components/Session/Countdown';
import { HaltReason } from '../../components/Session/HaltReason';
import { HittingReadout } from '../../components/Session/HittingReadout';
import { SessionControls } from '../../components/Session/SessionControls';
import { SessionHeading } from '../../components/Session/SessionHeading';
import { SessionSummary } from '../../components/Session/SessionSummary';
import { SpeakSpeedSwitch } from '../../components/Session/SpeakSpeedSwitch';
import { StrokePicker } from '../../components/Session/StrokePicker';
import { LEVEL_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { PHASES } from '../../constants/session.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { countOf } from '../../helpers/format.helper';
import { useAccess, useAllowance } from '../../hooks/useAccess';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useLeave } from '../../hooks/useLeave';
import { useSession } from '../../hooks/useSession';
import { useTouchGuard } from '../../hooks/useTouchGuard';
import { isCountingDown } from '../../reducers/run.reducer';
import { hittingMode } from '../../session/modes/hittingMode';

const ROOMY_BODY_DP = 500;

export function HittingScreen({ route, navigation }) {
  const { kind } = route.params;
  const { session, live } = useSession((settings) => hittingMode(kind, settings));
  const { run } = live;
  const { label: title } = SESSION_KINDS[kind];
  const { sport, level } = session.settings;
  const { isPro } = useAccess();
  const { swingsLeft } = useAllowance();
  const guard = useTouchGuard(session);
  const [bodyHeight, setBodyHeight] = useState(0);
  const isRoomy = bodyHeight >= ROOMY_BODY_DP * useWindowDimensions().fontScale;
  const leave = useLeave();
  const onBackFrom = { [PHASES.stopped]: leave, [PHASES.finished]: offerPro };
  useBackGuard(session, onBackFrom[run.phase] ?? session.stop);

  function offerPro() {
    if (isPro) return leave();
    if (!navigation.isFocused()) return;
    navigation.replace(ROUTES.paywall, {
      feature: 'freeHitting',
      next: { name: route.name, params: route.params },
    });
  }

  if (run.phase === PHASES.stopped) {
    return <SessionSummary session={session} title={title} onDone={leave} />;
  }
  if (run.phase === PHASES.finished) {
    return (
      <SessionSummary
        session={session}
        title={title}
        message="That was your last demo swing. Rally stays free."
        onDone={offerPro}
      />
    );
  }

  const freeDetail = isPro
    ? `${LEVEL_LABELS[level]} level`
    : `${countOf(swingsLeft, 'demo swing')} left`;
  const pauseOrResume =
    run.phase === PHASES.paused
      ? { icon: 'play', label: 'Resume', action: session.start, isMain: true }
      : { icon: 'pause', label: 'Pause', action: session.pause };

  return (
    <Screen>
      <SessionHeading
        sport={sport}
        title={title}
        detail={kind === 'rally' ? 'Every swing counts' : freeDetail}
        action={kind === 'free' && <SpeakSpeedSwitch guard={guard} />}
      />
      <ScreenBody onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
        <HaltReason run={run} />
        {isCountingDown(run) ? (
          <Countdown run={run} />
        ) : (
          <HittingReadout session={session} live={live} isRoomy={isRoomy} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <StrokePicker session={session} run={run} guard={guard} />
        <SessionControls
          session={session}
          controls={[pauseOrResume, { icon: 'stop', label: 'Stop', action: session.stop }]}
        />
      </ScreenFooter>
    </Screen>
  );
}
