import { formatPercent } from '../../helpers/format.helper';
import { DialogBox } from '../DialogBox';
import { Meter } from '../Meter';
import { Note } from '../Note';

/** The progress of a task from useFileTask, and then how it ended. */
export function FileTaskDialog({ task: { progress, outcome, dismiss } }) {
  if (progress) {
    return (
      <DialogBox title={progress.label}>
        <Meter
          share={progress.share}
          accessible
          aria-label={`${formatPercent(progress.share)} done`}
        />
      </DialogBox>
    );
  }
  if (!outcome) return null;

  return (
    <DialogBox
      title={outcome.isProblem ? 'That didn’t work' : 'Saved'}
      actions={[{ label: 'OK', onPress: dismiss }]}
      onDismiss={dismiss}
    >
      <Note>{outcome.message}</Note>
    </DialogBox>
  );
}
