import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FAILURES } from '../constants/failures.constants';
import { radius } from '../theme';
import { Placeholder } from './Placeholder';

export function Skeleton({ height }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return (
    <View
      accessible
      aria-label="Loading"
      aria-busy
      style={{ height, backgroundColor, borderRadius: radius.md }}
    />
  );
}

/** A query's data through `children(data)`, or else its loading or its error state. */
export function QueryResult({ query, height = 120, children }) {
  if (query.isError) {
    return (
      <Placeholder
        icon="database-alert"
        title={FAILURES.read}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return query.isPending ? <Skeleton height={height} /> : children(query.data);
}
