import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { styles } from '../../styles/replays.styles';
import { colors } from '../../theme';
import { Choices } from '../Choices';
import { IconAction } from '../IconAction';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Scrubber } from './Scrubber';

const RATES = [1, 0.5, 0.25];

const VIEW_LABELS = { follow: 'Follow', side: 'Side', behind: 'Behind', above: 'Above' };

export function PlaybackControls({ model, playback }) {
  const { isPlaying, rate, view, togglePlaying, setRate, setView } = useStore(playback);
  const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];

  return (
    <>
      <Row>
        <IconAction
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          iconColor={colors.charcoal}
          containerColor={colors.ball}
          onPress={togglePlaying}
        />
        <Scrubber model={model} playback={playback} />
        <Tappable
          aria-label={`Speed ${rate}×`}
          accessibilityHint={`Changes to ${nextRate}×`}
          style={styles.rate}
          onPress={() => setRate(nextRate)}
        >
          <Text variant="labelLarge">{rate}×</Text>
        </Tappable>
      </Row>
      <Choices label="View" labels={VIEW_LABELS} value={view} onChange={setView} />
    </>
  );
}
