import { View } from 'react-native';
import { SESSION_LABELS, STROKE_LABELS } from '../../constants/labels.constants';
import { countOf } from '../../helpers/format.helper';
import { useAccess, useAllowance } from '../../hooks/useAccess';
import { PATIENCE_SEC } from '../../session/captureSession';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { ChoiceField } from '../Choices';
import { IconLine } from '../IconLine';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { RacketGlyph } from '../RacketGlyph';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { TopBar } from '../TopBar';

const PROBLEMS = {
  noStroke: {
    title: `No stroke in ${PATIENCE_SEC} seconds`,
    message: 'Nothing was saved. Swing once you hear “Ready”.',
  },
  neverStill: {
    title: 'The phone never came to rest',
    message: 'Nothing was saved. Hold it still until you hear “Ready”.',
  },
};

export function CaptureSetup({ session, live }) {
  const { isPro } = useAccess();
  const { replaysLeft } = useAllowance();
  const { sport } = session.settings;
  const problem = PROBLEMS[live.phase];

  return (
    <Screen>
      <TopBar title={SESSION_LABELS.analysis} />
      <ScreenBody>
        {problem && <Callout isProblem {...problem} />}
        <View style={styles.picture}>
          <RacketGlyph
            sport={sport}
            size={problem ? 48 : 150}
            color={colors.ball}
            ground={colors.charcoal}
          />
        </View>
        <Panel>
          <IconLine icon="numeric-1-circle">Take your grip and hold still.</IconLine>
          <IconLine icon="numeric-2-circle">Wait for “Ready”.</IconLine>
          <IconLine icon="numeric-3-circle">Play one stroke, and see it in 3D.</IconLine>
        </Panel>
        <ChoiceField
          label="Stroke"
          labels={STROKE_LABELS}
          value={live.stroke}
          onChange={session.pickStroke}
        />
      </ScreenBody>
      <ScreenFooter>
        {!isPro && <Note centered>{countOf(replaysLeft, 'demo replay')} left</Note>}
        <ActionButton disabled={live.phase === 'loading'} onPress={session.start}>
          Record a stroke
        </ActionButton>
      </ScreenFooter>
    </Screen>
  );
}
