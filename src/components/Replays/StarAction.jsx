import { starReplay } from '../../database/replays.sql';
import { useWrite } from '../../hooks/useWrite';
import { IconAction } from '../IconAction';

export function StarAction({ replay: { id, name, starred } }) {
  const write = useWrite();

  return (
    <IconAction
      icon={starred ? 'star' : 'star-outline'}
      label={`${starred ? 'Unstar' : 'Star'} ${name}`}
      onPress={() => write((db) => starReplay(db, { id, starred: !starred }))}
    />
  );
}
