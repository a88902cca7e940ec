import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { BLOCK_LABELS, EFFORT_LABELS } from '../../constants/labels.constants';
import { fieldErrorsOf } from '../../domain/typedInput';
import { blockStrokesIn, CALLED, effortsFor, MIXED } from '../../domain/workout/blocks';
import { blockSchema } from '../../domain/workout/workout';
import { labelsOf } from '../../helpers/format.helper';
import { ActionButton } from '../ActionButton';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Sheet } from '../Sheet';

const TYPE_LABELS = { reps: 'Reps', timed: 'Timed' };

const HINTS = {
  [MIXED]: 'Forehands and backhands, in any order.',
  [CALLED]: 'The coach calls each side at random.',
};

const formOf = (block) => ({
  ...block,
  target: String(block.target),
  restSec: String(block.restSec),
});

export function BlockSheet({ sport, block, onSubmit, onDismiss }) {
  const [form, setForm] = useState(formOf(block));
  const [hasTried, setHasTried] = useState(false);
  const efforts = effortsFor(form.stroke);
  const effort = efforts.includes(form.effort) ? form.effort : 'match';
  const result = blockSchema.safeParse({ ...form, effort });
  const errors = hasTried ? fieldErrorsOf(result) : {};
  const set = (field) => (value) => setForm((current) => ({ ...current, [field]: value }));

  function submit() {
    setHasTried(true);
    if (result.success) onSubmit(result.data);
  }

  const numberField = (field, label) => (
    <Fill>
      <Field
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={form[field]}
        error={errors[field]}
        onChangeText={set(field)}
      />
    </Fill>
  );

  return (
    <Sheet title="Block" hasChanges={!shallow(form, formOf(block))} onDismiss={onDismiss}>
      <Choices
        label="Stroke"
        labels={labelsOf(blockStrokesIn(sport), BLOCK_LABELS)}
        value={form.stroke}
        onChange={set('stroke')}
      />
      {HINTS[form.stroke] && <Note centered>{HINTS[form.stroke]}</Note>}
      <Choices
        label="Effort"
        labels={labelsOf(efforts, EFFORT_LABELS)}
        value={effort}
        onChange={set('effort')}
      />
      <Choices label="Type" labels={TYPE_LABELS} value={form.type} onChange={set('type')} />
      <Row style={{ alignItems: 'flex-start' }}>
        {numberField('target', form.type === 'reps' ? 'Target (reps)' : 'Target (seconds)')}
        {numberField('restSec', 'Rest (seconds)')}
      </Row>
      <ActionButton onPress={submit}>Done</ActionButton>
    </Sheet>
  );
}
