import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useTouchGuard } from '../../hooks/useTouchGuard';
import { styles } from '../../styles/session.styles';
import { colors } from '../../theme';
import { Note } from '../Note';
import { Tappable } from '../Tappable';

/** The buttons of a session. Each control is `{ icon, label, action, isMain }`. */
export function SessionControls({ session, controls, hasHint = true }) {
  const guard = useTouchGuard(session);

  return (
    <>
      <View style={styles.controls}>
        {controls.map(({ icon, label, action, isMain }) => {
          const color = isMain ? colors.charcoal : colors.white;
          return (
            <Tappable
              key={label}
              aria-label={label}
              style={[styles.control, isMain && styles.mainControl]}
              {...guard(action)}
            >
              <Icon source={icon} size={22} color={color} />
              <Text variant="labelLarge" style={{ color }}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
      {hasHint && (
        <Note variant="bodySmall" centered>
          Hold the phone up and still to use the buttons.
        </Note>
      )}
    </>
  );
}
