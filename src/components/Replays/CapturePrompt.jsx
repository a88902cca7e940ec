import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PHASES } from '../../constants/session.constants';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { Note } from '../Note';

function promptOf({ phase, take }) {
  if (!take) return { icon: 'tennis-ball', title: 'Ready', detail: 'Play your stroke' };
  const isFinal = take.isSure || phase === PHASES.finished;
  return {
    icon: 'check-circle',
    title: 'Got it',
    detail: isFinal ? 'Saving your replay' : 'A faster one takes its place',
  };
}

export function CapturePrompt({ run }) {
  const { icon, title, detail } = promptOf(run);

  return (
    <View accessible aria-live="polite" style={styles.prompt}>
      <Icon source={icon} size={128} color={colors.ball} />
      <Text variant="displayMedium">{title}</Text>
      <Note variant="titleLarge" centered>
        {detail}
      </Note>
    </View>
  );
}
