import { View } from 'react-native';
import { SESSION_KINDS } from '../../domain/sessionKinds';
import { countOf } from '../../helpers/format.helper';
import { useAccess, useAllowance } from '../../hooks/useAccess';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { ActionButton } from '../ActionButton';
import { IconLine } from '../IconLine';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { RacketGlyph } from '../RacketGlyph';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { HaltReason } from '../Session/HaltReason';
import { StrokePicker } from '../Session/StrokePicker';
import { TopBar } from '../TopBar';

export function CaptureSetup({ session, run }) {
  const { isPro } = useAccess();
  const { replaysLeft } = useAllowance();

  return (
    <Screen>
      <TopBar title={SESSION_KINDS.analysis.label} />
      <ScreenBody>
        <HaltReason run={run} />
        <View style={styles.picture}>
          <RacketGlyph
            sport={session.settings.sport}
            size={run.reason ? 48 : 150}
            color={colors.ball}
            ground={colors.charcoal}
          />
        </View>
        <Panel>
          <IconLine icon="numeric-1-circle">Take your grip.</IconLine>
          <IconLine icon="numeric-2-circle">Wait for “Ready”.</IconLine>
          <IconLine icon="numeric-3-circle">Play one stroke on the spot.</IconLine>
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <StrokePicker session={session} run={run} />
        {!isPro && <Note centered>{countOf(replaysLeft, 'demo replay')} left</Note>}
        <ActionButton onPress={session.start}>Record a stroke</ActionButton>
      </ScreenFooter>
    </Screen>
  );
}
