import { blockTitleOf } from '../../helpers/workoutText.helper';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';

/** A workout's blocks in order. `textOf(block, index)` gives the text on the right of each. */
export function BlockList({ blocks, textOf }) {
  return (
    <RowGroup>
      {blocks.map((block, index) => (
        <ListRow
          key={index}
          title={blockTitleOf(block, index)}
          right={<Note>{textOf(block, index)}</Note>}
        />
      ))}
    </RowGroup>
  );
}
