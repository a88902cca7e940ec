import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { Tappable } from '../Tappable';

/** A small pill that floats over the scene, inside a target of a thumb's size. */
export function StageButton({ icon, isLit = false, children, ...props }) {
  const color = isLit ? colors.charcoal : colors.white;

  return (
    <Tappable style={styles.stageTarget} {...props}>
      <View style={[styles.stagePill, isLit && styles.litPill]}>
        {icon && <Icon source={icon} size={18} color={color} />}
        <Text variant="labelMedium" maxFontSizeMultiplier={1.15} style={{ color }}>
          {children}
        </Text>
      </View>
    </Tappable>
  );
}
