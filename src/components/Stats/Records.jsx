import { Text } from 'react-native-paper';
import { SPORT_LABELS } from '../../constants/labels.constants';
import { SPORT_IDS } from '../../domain/sports';
import { formatDate, formatSpeed } from '../../helpers/format.helper';
import { useRecordsQuery } from '../../hooks/queries/useRecordsQuery';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../ListRow';
import { QueryResult } from '../QueryResult';
import { RowGroup } from '../RowGroup';
import { SportIcon } from '../SportIcon';

export function Records() {
  const { units } = useSettings().settings;

  const rowOf = (sport, record) => (
    <ListRow
      key={sport}
      left={<SportIcon sport={sport} />}
      title={SPORT_LABELS[sport]}
      detail={record ? formatDate(record.date) : 'No swings yet'}
      right={record && <Text variant="titleLarge">{formatSpeed(record, units)}</Text>}
    />
  );

  return (
    <QueryResult query={useRecordsQuery()}>
      {(records) => (
        <RowGroup title="Ball speed records">
          {SPORT_IDS.map((sport) => rowOf(sport, records[sport]))}
        </RowGroup>
      )}
    </QueryResult>
  );
}
