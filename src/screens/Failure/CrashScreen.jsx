import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';

export const CrashScreen = ({ onRetry }) => (
  <Screen>
    <Placeholder
      icon="tennis-ball"
      title="That one hit the frame"
      message="Thwock ran into a problem. Everything you had saved is still here."
      actionLabel="Start again"
      onAction={onRetry}
    />
  </Screen>
);
