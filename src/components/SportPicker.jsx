import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPORT_LABELS } from '../constants/labels.constants';
import { SPORT_IDS } from '../domain/sports';
import { styles } from '../styles/controls.styles';
import { colors } from '../theme';
import { RacketGlyph } from './RacketGlyph';
import { Tappable } from './Tappable';

export function SportPicker({ value, onChange }) {
  return (
    <View collapsable={false} role="radiogroup" aria-label="Sport" style={styles.sports}>
      {SPORT_IDS.map((sport) => {
        const isChosen = sport === value;
        const ground = isChosen ? colors.court[sport] : colors.white;
        return (
          <Tappable
            key={sport}
            role="radio"
            aria-checked={isChosen}
            style={[styles.sport, { backgroundColor: ground }]}
            onPress={() => onChange(sport)}
          >
            <RacketGlyph
              sport={sport}
              size={32}
              color={isChosen ? colors.white : colors.court[sport]}
              ground={ground}
            />
            <Text variant="labelMedium" style={isChosen && styles.chosenText}>
              {SPORT_LABELS[sport]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
