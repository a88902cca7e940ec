import { BUILT_IN_SOUNDS, soundOfSport, SPORT_SOUND_ID } from '../../domain/sound/sounds';
import { useSettings } from '../../hooks/useSettings';
import { DeleteAction } from '../DeleteAction';
import { ListRow } from '../ListRow';
import { RadioMark } from '../RadioMark';
import { RowGroup } from '../RowGroup';

export function SoundList({ ownSounds, onPreview, onDelete }) {
  const { settings, change } = useSettings();

  function rowOf(id, sound, props) {
    const isChosen = settings.soundId === id;
    const isMissing = !sound.builtIn && !sound.uri;

    function choose() {
      change({ soundId: id });
      onPreview(isMissing ? soundOfSport(settings.sport) : sound);
    }

    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={isChosen}
        left={<RadioMark isChosen={isChosen} />}
        title={sound.name}
        detail={isMissing && 'Its file is missing, so your sport’s sound plays'}
        onPress={choose}
        {...props}
      />
    );
  }

  return (
    <RowGroup title="Tap a sound to hear it">
      {rowOf(SPORT_SOUND_ID, soundOfSport(settings.sport), { title: 'Match my sport' })}
      {BUILT_IN_SOUNDS.map((sound) => rowOf(sound.id, sound))}
      {ownSounds.map((sound) =>
        rowOf(sound.id, sound, {
          action: (
            <DeleteAction
              name={sound.name}
              message="This can’t be undone."
              onDelete={() => onDelete(sound)}
            />
          ),
        }),
      )}
    </RowGroup>
  );
}
