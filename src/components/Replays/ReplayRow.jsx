import { formatDate, formatSpeed } from '../../helpers/format.helper';
import { useAccess } from '../../hooks/useAccess';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../ListRow';
import { SportIcon } from '../SportIcon';
import { StarAction } from './StarAction';

export function ReplayRow({ replay, onOpen }) {
  const { units } = useSettings().settings;
  const speed = useAccess().speeds && formatSpeed(replay, units);

  return (
    <ListRow
      left={<SportIcon sport={replay.sport} />}
      title={replay.name}
      detail={[formatDate(replay.createdAt), speed].filter(Boolean).join(' · ')}
      action={<StarAction replay={replay} />}
      onPress={onOpen}
    />
  );
}
