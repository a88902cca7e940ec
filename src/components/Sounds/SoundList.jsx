import { Icon } from 'react-native-paper';
import { BUILT_IN_SOUNDS, soundOfSport, SPORT_SOUND_ID } from '../../domain/sound/sounds';
import { useRenameSound } from '../../hooks/mutations/useRenameSound';
import { useSettings } from '../../hooks/useSettings';
import { DeleteAction } from '../DeleteAction';
import { ListRow } from '../ListRow';
import { RadioMark } from '../RadioMark';
import { RenameAction } from '../RenameAction';
import { RowGroup } from '../RowGroup';

export function SoundList({ ownSounds, onPreview, onDelete }) {
  const { settings, change } = useSettings();
  const renameSound = useRenameSound();

  // With Shuffle on every sound plays in turn, so none is the chosen one.
  const markOf = (id) =>
    settings.shuffle
      ? { left: <Icon source="play-circle-outline" size={24} /> }
      : {
          role: 'radio',
          'aria-checked': settings.soundId === id,
          left: <RadioMark isChosen={settings.soundId === id} />,
        };

  function rowOf(id, sound, props) {
    const isMissing = !sound.builtIn && !sound.uri;

    function choose() {
      if (!settings.shuffle) change({ soundId: id });
      onPreview(isMissing ? soundOfSport(settings.sport) : sound);
    }

    return (
      <ListRow
        key={id}
        title={sound.name}
        detail={isMissing && 'Its file is missing, so your sport’s sound plays'}
        onPress={choose}
        {...markOf(id)}
        {...props}
      />
    );
  }

  const actionsOf = (sound) => (
    <>
      <RenameAction
        label={`Rename ${sound.name}`}
        title="Rename sound"
        name={sound.name}
        onRename={(name, onSuccess) => renameSound({ id: sound.id, name }, { onSuccess })}
      />
      <DeleteAction
        name={sound.name}
        message="This can’t be undone."
        onDelete={() => onDelete(sound)}
      />
    </>
  );

  return (
    <RowGroup title="Tap a sound to hear it">
      {ownSounds.toReversed().map((sound) => rowOf(sound.id, sound, { action: actionsOf(sound) }))}
      {!settings.shuffle &&
        rowOf(SPORT_SOUND_ID, soundOfSport(settings.sport), { title: 'Match my sport' })}
      {BUILT_IN_SOUNDS.map((sound) => rowOf(sound.id, sound))}
    </RowGroup>
  );
}
