import { View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { radius } from '../theme';

/** A text input with its error beneath it. */
export function Field({ label, error, ...props }) {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: radius.md }}
        {...props}
      />
      {error && (
        <HelperText type="error" accessibilityLiveRegion="polite">
          {error}
        </HelperText>
      )}
    </View>
  );
}
