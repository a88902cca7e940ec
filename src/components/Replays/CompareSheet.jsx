import { Icon } from 'react-native-paper';
import { useComparableReplaysQuery } from '../../hooks/queries/useComparableReplaysQuery';
import { ActionButton } from '../ActionButton';
import { Placeholder } from '../Placeholder';
import { QueryResult } from '../QueryResult';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { ReplayRow } from './ReplayRow';

export function CompareSheet({ replay, onPick, onDismiss }) {
  const query = useComparableReplaysQuery(replay);

  return (
    <Sheet title="Compare with" onDismiss={onDismiss}>
      <QueryResult query={query}>
        {(replays) =>
          replays.length === 0 ? (
            <Placeholder
              icon="compare"
              title="Nothing to compare yet"
              message={`Record another ${replay.sport} ${replay.stroke}, and see the two together.`}
            />
          ) : (
            <RowGroup>
              {replays.map((other) => (
                <ReplayRow
                  key={other.id}
                  replay={other}
                  right={other.starred && <Icon source="star" size={24} />}
                  onPress={() => onPick(other)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryResult>
      {query.hasNextPage && (
        <ActionButton mode="text" onPress={() => query.fetchNextPage()}>
          Show older
        </ActionButton>
      )}
    </Sheet>
  );
}
