import { View } from 'react-native';
import { RadioButton } from 'react-native-paper';
import { styles } from '../styles/controls.styles';

/** Only the mark. The row that holds it is the radio button. */
export const RadioMark = ({ isChosen }) => (
  <View aria-hidden style={styles.radioMark}>
    <RadioButton.Android status={isChosen ? 'checked' : 'unchecked'} />
  </View>
);
