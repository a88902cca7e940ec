import { useStrokeReplaysQuery } from '../../hooks/queries/useStrokeReplaysQuery';
import { Placeholder } from '../Placeholder';
import { Sheet } from '../Sheet';
import { StrokeReplays } from './StrokeReplays';

export const CompareSheet = ({ replay, onPick, onDismiss }) => (
  <Sheet title="Compare with" onDismiss={onDismiss}>
    <StrokeReplays
      query={useStrokeReplaysQuery(replay)}
      empty={
        <Placeholder
          icon="compare"
          title="Nothing to compare yet"
          message={`Record another ${replay.sport} ${replay.stroke}, and see the two together.`}
        />
      }
      onPick={onPick}
    />
  </Sheet>
);
