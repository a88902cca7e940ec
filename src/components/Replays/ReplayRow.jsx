import { SPIN_LABELS } from '../../constants/labels.constants';
import { formatSpeed } from '../../helpers/format.helper';
import { useAccess } from '../../hooks/useAccess';
import { useSettings } from '../../hooks/useSettings';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ListRow } from '../ListRow';
import { SportIcon } from '../SportIcon';

export function ReplayRow({ replay, ...props }) {
  const { units } = useSettings().settings;
  const { formatMoment } = useTimeFormat();
  const speed = useAccess().speeds && formatSpeed(replay, units);
  const figures = [SPIN_LABELS[replay.spin], speed].filter(Boolean).join(' · ');

  return (
    <ListRow
      left={<SportIcon sport={replay.sport} />}
      title={replay.name}
      detail={[figures, formatMoment(replay.createdAt)].filter(Boolean).join('\n')}
      {...props}
    />
  );
}
