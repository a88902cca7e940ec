import { View } from 'react-native';
import { SPORT_LABELS } from '../constants/labels.constants';
import { styles } from '../styles/display.styles';
import { colors } from '../theme';
import { RacketGlyph } from './RacketGlyph';

/** The sport's racket on its court's colour. */
export function SportIcon({ sport }) {
  const ground = colors.court[sport];

  return (
    <View
      collapsable={false}
      role="img"
      aria-label={SPORT_LABELS[sport]}
      style={[styles.sportTile, { backgroundColor: ground }]}
    >
      <RacketGlyph sport={sport} size={30} color={colors.white} ground={ground} />
    </View>
  );
}
