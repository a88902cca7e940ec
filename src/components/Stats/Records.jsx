import { Text } from 'react-native-paper';
import { SPORT_LABELS } from '../../constants/labels.constants';
import { ANY_STROKE } from '../../domain/progress/records';
import { SPORT_IDS } from '../../domain/sports';
import { formatDate, formatSpeed } from '../../helpers/format.helper';
import { useRecordsQuery } from '../../hooks/queries/useRecordsQuery';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../ListRow';
import { QueryResult } from '../QueryResult';
import { RowGroup } from '../RowGroup';
import { SportIcon } from '../SportIcon';

/** A record of `sport`: the one for `stroke`, or the sport's own. */
export function RecordRow({ sport, stroke = ANY_STROKE, ...props }) {
  const { units } = useSettings().settings;

  return (
    <QueryResult query={useRecordsQuery(sport)} height={64}>
      {({ [stroke]: record }) => (
        <ListRow
          detail={record ? formatDate(record.date) : 'None yet'}
          right={record && <Text variant="titleLarge">{formatSpeed(record, units)}</Text>}
          {...props}
        />
      )}
    </QueryResult>
  );
}

export const Records = () => (
  <RowGroup title="Ball speed records">
    {SPORT_IDS.map((sport) => (
      <RecordRow
        key={sport}
        sport={sport}
        title={SPORT_LABELS[sport]}
        left={<SportIcon sport={sport} />}
      />
    ))}
  </RowGroup>
);
