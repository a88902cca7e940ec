import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { IconAction } from '../IconAction';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Scrubber } from './Scrubber';

const RATES = [1, 0.5, 0.25];

export function PlaybackControls({ model, other, playback }) {
  const { isPlaying, rate, togglePlaying, setRate } = useStore(playback);
  const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];

  return (
    <Row style={styles.playback}>
      <IconAction
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        iconColor={colors.charcoal}
        containerColor={colors.ball}
        onPress={togglePlaying}
      />
      <Scrubber model={model} other={other} playback={playback} />
      <Tappable
        aria-label={`Speed ${rate}×`}
        accessibilityHint={`Changes to ${nextRate}×`}
        style={styles.rate}
        onPress={() => setRate(nextRate)}
      >
        <Text variant="labelLarge">{rate}×</Text>
      </Tappable>
    </Row>
  );
}
