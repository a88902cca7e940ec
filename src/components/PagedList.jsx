import { FlatList } from 'react-native';
import { loadMoreOf } from '../hooks/queries/useDatabaseQuery';
import { styles } from '../styles/layout.styles';
import { Panel } from './Panel';
import { QueryResult } from './QueryResult';

/** A paged query as a virtualised list of cards. */
export function PagedList({ query, header, empty, renderRow }) {
  return (
    <FlatList
      data={query.isError ? [] : query.data}
      renderItem={({ item, index }) => <Panel flush>{renderRow(item, index)}</Panel>}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryResult query={query}>{() => empty}</QueryResult>}
      onEndReached={() => loadMoreOf(query)}
      contentContainerStyle={styles.list}
    />
  );
}
