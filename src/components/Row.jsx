import { View } from 'react-native';
import { styles } from '../styles/layout.styles';

/** Lays its children side by side. A `<Fill>` among them takes the spare width. */
export const Row = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;
