import { Icon, useTheme } from 'react-native-paper';

export function RadioMark({ isChosen }) {
  const { primary, outline } = useTheme().colors;
  return (
    <Icon
      source={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isChosen ? primary : outline}
    />
  );
}
