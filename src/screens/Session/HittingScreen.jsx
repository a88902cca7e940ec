import { Choices } from '../../components/Choices';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Countdown } from '../../components/Session/Countdown';
import { HittingReadout } from '../../components/Session/HittingReadout';
import { SensorWarning } from '../../components/Session/SensorWarning';
import { SessionControls } from '../../components/Session/SessionControls';
import { SessionHeading } from '../../components/Session/SessionHeading';
import { SessionSummary } from '../../components/Session/SessionSummary';
import { LEVEL_LABELS, SESSION_LABELS, STROKE_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { countOf } from '../../helpers/format.helper';
import { useAccess, useAllowance } from '../../hooks/useAccess';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useLeave } from '../../hooks/useLeave';
import { useSession } from '../../hooks/useSession';
import { useTouchGuard } from '../../hooks/useTouchGuard';
import { createHittingSession } from '../../session/hittingSession';

export function HittingScreen({ route, navigation }) {
  const { kind } = route.params;
  const { session, live } = useSession((core) => createHittingSession(core, kind));
  const { sport, level } = session.settings;
  const { isPro } = useAccess();
  const { swingsLeft } = useAllowance();
  const guard = useTouchGuard(session);
  const leave = useLeave();
  const onBackFrom = { summary: leave, spent: offerPro };
  useBackGuard(session, onBackFrom[live.phase] ?? session.stop);

  function offerPro() {
    if (isPro) return leave();
    if (!navigation.isFocused()) return;
    navigation.replace(ROUTES.paywall, {
      feature: 'freeHitting',
      next: { name: route.name, params: route.params },
    });
  }

  const summary = { session, kind, title: SESSION_LABELS[kind] };
  if (live.phase === 'summary') {
    return <SessionSummary {...summary} onKeepGoing={session.resume} onDone={leave} />;
  }
  if (live.phase === 'spent') {
    return (
      <SessionSummary
        {...summary}
        message="That was your last demo swing. Rally stays free."
        onDone={offerPro}
      />
    );
  }

  const freeDetail = isPro
    ? `${LEVEL_LABELS[level]} level`
    : `${countOf(swingsLeft, 'demo swing')} left`;
  const pauseOrResume =
    live.phase === 'paused'
      ? { icon: 'play', label: 'Resume', action: session.resume, isMain: true }
      : { icon: 'pause', label: 'Pause', action: session.pause };

  return (
    <Screen>
      <SessionHeading
        sport={sport}
        title={SESSION_LABELS[kind]}
        detail={kind === 'rally' ? 'Every swing counts' : freeDetail}
      />
      <ScreenBody>
        <SensorWarning health={live.sensorHealth} />
        {live.phase === 'loading' || live.phase === 'countdown' ? (
          <Countdown secondsLeft={live.secondsLeft} />
        ) : (
          <HittingReadout live={live} kind={kind} showsSpeeds={session.showsSpeeds} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Choices
          label="Stroke"
          labels={STROKE_LABELS}
          value={live.stroke}
          onChange={session.pickStroke}
          guard={guard}
        />
        <SessionControls
          session={session}
          controls={[pauseOrResume, { icon: 'stop', label: 'Stop', action: session.stop }]}
        />
      </ScreenFooter>
    </Screen>
  );
}
