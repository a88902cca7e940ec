import { View } from 'react-native';
import { GoalPanel } from '../../components/GoalPanel';
import { GuideSheet } from '../../components/Guide/GuideSheet';
import { MainModeCard, ModeCard } from '../../components/Home/ModeCard';
import { Standing } from '../../components/Home/Standing';
import { WeekPanel } from '../../components/Home/WeekPanel';
import { MissingSensor } from '../../components/MissingSensor';
import { NextPlanSession } from '../../components/Plan/NextPlanSession';
import { ReminderProblem } from '../../components/ReminderProblem';
import { Screen, ScreenBody } from '../../components/Screen';
import { SportPicker } from '../../components/SportPicker';
import { TabTitle } from '../../components/TopBar';
import { ROUTES } from '../../constants/routes.constants';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { useAccess, useIsAwaitingRenewal } from '../../hooks/useAccess';
import { useSessionStart } from '../../hooks/useSessionStart';
import { useSettings } from '../../hooks/useSettings';
import { styles } from '../../styles/home.styles';

export function HomeScreen({ navigation }) {
  const { settings, change } = useSettings();
  const access = useAccess();
  const isAwaitingRenewal = useIsAwaitingRenewal();
  const { start, missingSensor, guideProps } = useSessionStart();

  const modeProps = (feature, route, params) => ({
    disabled: Boolean(missingSensor),
    isLocked: !access[feature] && !isAwaitingRenewal,
    onPress: () => start(feature, () => navigation.navigate(route, params)),
  });

  return (
    <Screen isTab>
      <TabTitle title="Thwock" titleStyle={styles.wordmark}>
        <Standing />
      </TabTitle>
      <ScreenBody>
        {missingSensor && <MissingSensor sensor={missingSensor} />}
        <ReminderProblem />
        <SportPicker value={settings.sport} onChange={(sport) => change({ sport })} />
        <GoalPanel />
        <NextPlanSession
          sport={settings.sport}
          disabled={Boolean(missingSensor)}
          onStart={(workout) =>
            start('workouts', () =>
              navigation.navigate(ROUTES.player, { workout, startsAtOnce: true }),
            )
          }
        />
        <MainModeCard
          sport={settings.sport}
          title={SESSION_KINDS.free.label}
          detail="Whip it and hear the hit"
          {...modeProps('freeHitting', ROUTES.hitting, { kind: 'free' })}
        />
        <View style={styles.modes}>
          <ModeCard
            icon="swap-horizontal"
            title={SESSION_KINDS.rally.label}
            detail="Silent and unlimited"
            {...modeProps('rally', ROUTES.hitting, { kind: 'rally' })}
          />
          <ModeCard
            icon="rotate-orbit"
            title={SESSION_KINDS.analysis.label}
            detail="See one stroke in 3D"
            {...modeProps('capture', ROUTES.capture)}
          />
        </View>
        <WeekPanel />
      </ScreenBody>
      {guideProps && <GuideSheet {...guideProps} />}
    </Screen>
  );
}
