import { useRef, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Placeholder } from '../../components/Placeholder';
import { QueryResult } from '../../components/QueryResult';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SwitchRow } from '../../components/Settings/SettingRows';
import { RecorderSheet } from '../../components/Sounds/RecorderSheet';
import { SoundList } from '../../components/Sounds/SoundList';
import { TopBar } from '../../components/TopBar';
import { useOwnSoundsQuery } from '../../hooks/queries/useOwnSoundsQuery';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useOwnSounds } from '../../hooks/useOwnSounds';
import { useSettings } from '../../hooks/useSettings';
import { useSoundPreview } from '../../hooks/useSoundPreview';

function Sounds() {
  const { settings, change } = useSettings();
  const { keep, remove } = useOwnSounds();
  const preview = useSoundPreview();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const list = useRef(null);
  const closeRecorder = () => setIsRecorderOpen(false);

  // The newest sound is at the top.
  function showKept() {
    closeRecorder();
    list.current?.scrollTo({ y: 0 });
  }

  return (
    <>
      <ScreenBody ref={list}>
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
          onKeep={(take, name) => keep(take, name, showKept)}
          onDismiss={closeRecorder}
        />
      )}
    </>
  );
}

export function SoundsScreen() {
  const isOpen = useAccess().sounds;
  const gate = useGate();

  return (
    <Screen>
      <TopBar title="Hit sounds" />
      {isOpen ? (
        <Sounds />
      ) : (
        <Placeholder
          icon="lock"
          title="Hit sounds come with Pro"
          message="Your choice and your own sounds are kept."
          actionLabel="See Pro"
          onAction={() => gate('sounds')}
        />
      )}
    </Screen>
  );
}
