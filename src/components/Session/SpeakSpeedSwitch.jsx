import { Icon, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useCore } from '../../hooks/useCore';
import { styles } from '../../styles/session.styles';
import { colors } from '../../theme';
import { Tappable } from '../Tappable';

export function SpeakSpeedSwitch({ guard }) {
  // The stored choice, as a session keeps its speeds when Pro lapses.
  const { settings, change } = useStore(useCore().stores.settings);
  const isOn = settings.speakSpeed;
  const color = isOn ? colors.ball : colors.silver;

  return (
    <Tappable
      role="switch"
      aria-label="Speak each speed"
      aria-checked={isOn}
      style={styles.speakSwitch}
      {...guard(() => change({ speakSpeed: !isOn }))}
    >
      <Icon source={isOn ? 'account-voice' : 'account-voice-off'} size={22} color={color} />
      <Text variant="labelSmall" style={{ color }}>
        Speak speeds
      </Text>
    </Tappable>
  );
}
