import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import App from '../../App';
import { DevButton } from './DevControls';
import { DevPanel, FRAMES } from './DevPanel';
import { styles } from './devShell.styles';

const SIDE_BY_SIDE_DP = 700;

/** The app in a phone's frame with the dev panel beside it, or behind a tab on a small screen. */
export function DevShell({ workbench }) {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_DP;
  const [frame, setFrame] = useState(FRAMES[0]);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [storeMode, setStoreMode] = useState(null);
  const [isStopped, setIsStopped] = useState(false);
  const [launch, setLaunch] = useState(0);

  useEffect(() => {
    workbench.restoreStore().then(setStoreMode);
  }, [workbench]);

  async function restartAfter(change) {
    setIsStopped(true);
    await change();
    setLaunch(launch + 1);
    setIsStopped(false);
  }

  function changeStoreMode(mode) {
    setStoreMode(mode);
    workbench.setStoreMode(mode);
  }

  return (
    <View style={[styles.shell, isWide && styles.desk]}>
      <View testID="phone" style={isWide ? [styles.phone, frame] : styles.shell}>
        {storeMode && !isStopped && <App key={launch} services={workbench.services} />}
      </View>
      {(isWide || isPanelOpen) && (
        <ScrollView testID="dev-panel" style={isWide ? styles.panel : styles.overlay}>
          <DevPanel
            workbench={workbench}
            storeMode={storeMode}
            onStoreMode={changeStoreMode}
            frame={isWide && frame}
            onFrame={setFrame}
            restartAfter={restartAfter}
          />
        </ScrollView>
      )}
      {!isWide && (
        <View style={styles.tab}>
          <DevButton label="Dev" isOn={isPanelOpen} onPress={() => setIsPanelOpen(!isPanelOpen)} />
        </View>
      )}
    </View>
  );
}
