import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useGate } from '../../hooks/useGate';
import { styles } from '../../styles/stats.styles';
import { colors } from '../../theme';
import { ActionButton } from '../ActionButton';
import { Note } from '../Note';
import { Panel } from '../Panel';

// Made up: Android blurs only from version 12, and real figures would show on older phones.
const BAR_HEIGHTS = ['35%', '55%', '45%', '70%', '60%', '85%', '100%'];

export function LockedGraphs() {
  const gate = useGate();

  return (
    <Panel>
      <MaskedView
        aria-hidden
        style={styles.preview}
        maskElement={
          <LinearGradient
            colors={[colors.mist, 'transparent']}
            locations={[0.4, 1]}
            style={styles.preview}
          />
        }
      >
        <View style={[styles.preview, styles.bars]}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </View>
      </MaskedView>
      <Text variant="titleLarge">Watch your game grow</Text>
      <Note>
        Pro shows whether each stroke is getting faster, with records, graphs, your spin and a
        practice calendar.
      </Note>
      <ActionButton onPress={() => gate('graphs')}>Upgrade to Pro</ActionButton>
    </Panel>
  );
}
