import { useState } from 'react';
import { fieldErrorsOf } from '../domain/typedInput';
import { blockIn } from '../domain/workout/blocks';
import { blockSchema, workoutSchema } from '../domain/workout/workout';
import { useSaveWorkout } from './mutations/useSaveWorkout';
import { useCore } from './useCore';

const FIRST_BLOCK = { stroke: 'forehand', effort: 'match', type: 'reps', target: 10, restSec: 15 };

/** A workout being built from `start`, which has an id only if it is saved already. */
export function useWorkoutDraft(start) {
  const { ids } = useCore().services;
  const saveWorkout = useSaveWorkout();
  const [original] = useState(() => ({
    ...start,
    id: start.id ?? ids.next(),
    blocks: start.blocks.map((block) => blockSchema.parse({ ...block, id: ids.next() })),
  }));
  const [draft, setDraft] = useState(original);
  const [status, setStatus] = useState('editing');

  const result = workoutSchema.safeParse(draft);
  const change = (changes) => setDraft((current) => ({ ...current, ...changes }));

  return {
    draft,
    change,
    errors: status === 'refused' ? fieldErrorsOf(result) : {},
    isSaved: status === 'saved',
    hasUnsavedChanges: status !== 'saved' && JSON.stringify(draft) !== JSON.stringify(original),

    /** A new block starts as a copy of the last one. */
    newBlock: () => ({ ...(draft.blocks.at(-1) ?? FIRST_BLOCK), id: ids.next() }),

    setSport: (sport) =>
      change({ sport, blocks: draft.blocks.map((block) => blockIn(sport, block)) }),

    duplicateBlock: (index) =>
      change({
        blocks: draft.blocks.toSpliced(index + 1, 0, { ...draft.blocks[index], id: ids.next() }),
      }),

    putBlock(block) {
      const index = draft.blocks.findIndex(({ id }) => id === block.id);
      change({ blocks: index < 0 ? [...draft.blocks, block] : draft.blocks.with(index, block) });
    },

    save() {
      if (result.success) saveWorkout(result.data, { onSuccess: () => setStatus('saved') });
      else setStatus('refused');
    },
  };
}
