import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { styles } from '../../styles/home.styles';
import { colors } from '../../theme';
import { Note } from '../Note';
import { RacketGlyph } from '../RacketGlyph';
import { Fill } from '../Row';
import { LockedTag } from '../Tag';
import { Tappable } from '../Tappable';

export function MainModeCard({ sport, title, detail, isLocked, ...props }) {
  return (
    <Tappable aria-label={title} accessibilityHint={detail} style={styles.mainCard} {...props}>
      <RacketGlyph sport={sport} size={52} color={colors.charcoal} ground={colors.ball} />
      <Fill>
        <Text variant="headlineSmall">{title}</Text>
        <Text variant="bodyMedium">{detail}</Text>
      </Fill>
      <View style={styles.play}>
        <Icon source={isLocked ? 'lock' : 'play'} size={26} color={colors.ball} />
      </View>
    </Tappable>
  );
}

export function ModeCard({ icon, title, detail, isLocked, ...props }) {
  return (
    <Tappable aria-label={title} accessibilityHint={detail} style={styles.card} {...props}>
      <View style={styles.cardTop}>
        <Icon source={icon} size={30} />
        {isLocked && <LockedTag />}
      </View>
      <Text variant="titleMedium">{title}</Text>
      <Note variant="bodySmall">{detail}</Note>
    </Tappable>
  );
}
