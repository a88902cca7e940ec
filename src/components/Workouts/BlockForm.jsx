import { useState } from 'react';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { strokesIn } from '../../domain/sports';
import { fieldErrorsOf } from '../../domain/typedInput';
import { blockSchema } from '../../domain/workout/workout';
import { labelsOf } from '../../helpers/format.helper';
import { ActionButton } from '../ActionButton';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { Fill, Row } from '../Row';

const TYPE_LABELS = { reps: 'Reps', timed: 'Timed' };

export function BlockForm({ sport, block, onSubmit }) {
  const [form, setForm] = useState({
    ...block,
    target: String(block.target),
    restSec: String(block.restSec),
  });
  const [hasTried, setHasTried] = useState(false);
  const result = blockSchema.safeParse(form);
  const errors = hasTried ? fieldErrorsOf(result) : {};
  const set = (field) => (value) => setForm((current) => ({ ...current, [field]: value }));

  function submit() {
    setHasTried(true);
    if (result.success) onSubmit(result.data);
  }

  return (
    <>
      <Choices
        label="Stroke"
        labels={labelsOf(strokesIn(sport), STROKE_LABELS)}
        value={form.stroke}
        onChange={set('stroke')}
      />
      <Choices label="Type" labels={TYPE_LABELS} value={form.type} onChange={set('type')} />
      <Row style={{ alignItems: 'flex-start' }}>
        <Fill>
          <Field
            label={form.type === 'reps' ? 'Target (reps)' : 'Target (seconds)'}
            inputMode="numeric"
            selectTextOnFocus
            value={form.target}
            error={errors.target}
            onChangeText={set('target')}
          />
        </Fill>
        <Fill>
          <Field
            label="Rest (seconds)"
            inputMode="numeric"
            selectTextOnFocus
            value={form.restSec}
            error={errors.restSec}
            onChangeText={set('restSec')}
          />
        </Fill>
      </Row>
      <ActionButton onPress={submit}>Done</ActionButton>
    </>
  );
}
