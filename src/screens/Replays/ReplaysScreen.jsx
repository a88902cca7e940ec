import { useState } from 'react';
import { Choices } from '../../components/Choices';
import { PagedList } from '../../components/PagedList';
import { Placeholder } from '../../components/Placeholder';
import { ReplayRow } from '../../components/Replays/ReplayRow';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TopBar';
import { ROUTES } from '../../constants/routes.constants';
import { useReplaysQuery } from '../../hooks/queries/useReplaysQuery';

const FILTER_LABELS = { all: 'All', starred: 'Starred' };

export function ReplaysScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const starredOnly = filter === 'starred';
  const replays = useReplaysQuery({ starredOnly });

  const empty = starredOnly ? (
    <Placeholder
      icon="star-outline"
      title="No starred replays"
      message="Star the ones you want to find again."
    />
  ) : (
    <Placeholder
      icon="rotate-orbit"
      title="No replays yet – record one from Home"
      actionLabel="Go to Home"
      onAction={() => navigation.navigate(ROUTES.home)}
    />
  );

  return (
    <Screen isTab>
      <TabTitle title="Replays" />
      <PagedList
        query={replays}
        header={<Choices label="Show" labels={FILTER_LABELS} value={filter} onChange={setFilter} />}
        empty={empty}
        renderRow={(replay) => (
          <ReplayRow
            replay={replay}
            onOpen={() => navigation.navigate(ROUTES.viewer, { id: replay.id })}
          />
        )}
      />
    </Screen>
  );
}
