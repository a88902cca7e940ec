import { Text, useTheme } from 'react-native-paper';

/** Text in the quieter of the theme's two colours. */
export function Note({ variant = 'bodyMedium', centered, style, ...props }) {
  const color = useTheme().colors.onSurfaceVariant;
  return (
    <Text
      variant={variant}
      style={[{ color, textAlign: centered ? 'center' : 'left' }, style]}
      {...props}
    />
  );
}
