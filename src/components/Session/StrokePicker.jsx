import { PICK_LABELS } from '../../constants/labels.constants';
import { picksIn } from '../../domain/sports';
import { labelsOf } from '../../helpers/format.helper';
import { ChoiceStrip } from '../Choices';

export const StrokePicker = ({ session, run, guard }) => (
  <ChoiceStrip
    label="Stroke"
    labels={labelsOf(picksIn(session.settings.sport), PICK_LABELS)}
    value={run.pick}
    onChange={session.pick}
    guard={guard}
  />
);
