import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';

export const UnreadableDataScreen = ({ onRetry }) => (
  <Screen>
    <Placeholder
      icon="database-alert"
      title="Couldn’t open your saved data"
      message="Nothing has been deleted. Check that your phone has free storage and that Thwock is up to date."
      actionLabel="Try again"
      onAction={onRetry}
    />
  </Screen>
);
