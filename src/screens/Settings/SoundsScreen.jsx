import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { QueryResult } from '../../components/QueryResult';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SwitchRow } from '../../components/Settings/SettingRows';
import { RecorderSheet } from '../../components/Sounds/RecorderSheet';
import { SoundList } from '../../components/Sounds/SoundList';
import { TopBar } from '../../components/TopBar';
import { useOwnSoundsQuery } from '../../hooks/queries/useOwnSoundsQuery';
import { useOwnSounds } from '../../hooks/useOwnSounds';
import { useSettings } from '../../hooks/useSettings';
import { useSoundPreview } from '../../hooks/useSoundPreview';

export function SoundsScreen() {
  const { settings, change } = useSettings();
  const { keep, remove } = useOwnSounds();
  const preview = useSoundPreview();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const closeRecorder = () => setIsRecorderOpen(false);

  return (
    <Screen>
      <TopBar title="Hit sounds" />
      <ScreenBody>
        <RowGroup>
          <SwitchRow
            title="Dynamic hits"
            detail="Softer or harder, to match your swing"
            isOn={settings.dynamicHit}
            onChange={(dynamicHit) => change({ dynamicHit })}
          />
          <SwitchRow
            title="Shuffle"
            detail="A different sound for each hit"
            isOn={settings.shuffle}
            onChange={(shuffle) => change({ shuffle })}
          />
        </RowGroup>
        <QueryResult query={useOwnSoundsQuery()} height={400}>
          {(ownSounds) => <SoundList ownSounds={ownSounds} onPreview={preview} onDelete={remove} />}
        </QueryResult>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton onPress={() => setIsRecorderOpen(true)}>Record your own</ActionButton>
      </ScreenFooter>
      {isRecorderOpen && (
        <RecorderSheet
          onPreview={preview}
          onKeep={(take, name) => keep(take, name, closeRecorder)}
          onDismiss={closeRecorder}
        />
      )}
    </Screen>
  );
}
