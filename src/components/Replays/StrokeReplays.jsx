import { Icon } from 'react-native-paper';
import { ListRow } from '../ListRow';
import { QueryResult } from '../QueryResult';
import { RowGroup } from '../RowGroup';
import { ReplayRow } from './ReplayRow';

/** What useStrokeReplaysQuery has found. */
export function StrokeReplays({ query, title, empty, onPick }) {
  const listOf = (replays) => (
    <RowGroup title={title}>
      {replays.map((replay) => (
        <ReplayRow
          key={replay.id}
          replay={replay}
          right={replay.starred && <Icon source="star" size={24} />}
          onPress={() => onPick(replay)}
        />
      ))}
      {query.hasNextPage && <ListRow title="Show older" onPress={() => query.fetchNextPage()} />}
    </RowGroup>
  );

  return (
    <QueryResult query={query}>
      {(replays) => (replays.length > 0 ? listOf(replays) : empty)}
    </QueryResult>
  );
}
