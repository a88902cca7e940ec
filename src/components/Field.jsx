import { useState } from 'react';
import { View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { radius } from '../theme';

/**
 * A text input with its error beneath it. It starts from `value`, and then keeps the text itself: a
 * sheet gets its props a render late, which would make the cursor jump.
 */
export function Field({ label, error, value, onChangeText, ...props }) {
  const [text, setText] = useState(value);

  function change(next) {
    setText(next);
    onChangeText(next);
  }

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={text}
        onChangeText={change}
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
