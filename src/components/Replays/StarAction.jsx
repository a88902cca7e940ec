import { useUpdateReplay } from '../../hooks/mutations/useUpdateReplay';
import { IconAction } from '../IconAction';

export function StarAction({ replay }) {
  const { name, starred } = replay;
  const updateReplay = useUpdateReplay();

  return (
    <IconAction
      icon={starred ? 'star' : 'star-outline'}
      label={`${starred ? 'Unstar' : 'Star'} ${name}`}
      onPress={() => updateReplay({ ...replay, starred: !starred })}
    />
  );
}
