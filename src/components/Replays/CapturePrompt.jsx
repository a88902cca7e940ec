import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { Note } from '../Note';

const GOT_IT = { icon: 'check-circle', title: 'Got it', detail: 'Building your replay' };

const PROMPTS = {
  steadying: { icon: 'hand-back-right', title: 'Hold still', detail: 'in your ready position' },
  ready: { icon: 'tennis-ball', title: 'Ready', detail: 'Play your stroke' },
  following: GOT_IT,
  saving: GOT_IT,
  saved: GOT_IT,
};

export function CapturePrompt({ phase }) {
  const { icon, title, detail } = PROMPTS[phase];

  return (
    <View aria-live="polite" style={styles.prompt}>
      <Icon source={icon} size={128} color={phase === 'steadying' ? colors.silver : colors.ball} />
      <Text variant="displayMedium">{title}</Text>
      <Note variant="titleLarge">{detail}</Note>
    </View>
  );
}
