import { View } from 'react-native';
import { useStore } from 'zustand';
import { styles } from '../../styles/replays.styles';
import { StageButton } from './StageButton';

const VIEW_LABELS = { follow: 'Follow', side: 'Side', behind: 'Behind', above: 'Above' };

export function ViewChoices({ playback }) {
  const { view: chosen, setView } = useStore(playback);

  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label="View"
      style={[styles.floating, styles.views]}
    >
      {Object.entries(VIEW_LABELS).map(([view, label]) => (
        <StageButton
          key={view}
          role="radio"
          aria-checked={view === chosen}
          isLit={view === chosen}
          onPress={() => setView(view)}
        >
          {label}
        </StageButton>
      ))}
    </View>
  );
}
