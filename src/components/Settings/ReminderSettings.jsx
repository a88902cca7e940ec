import { momentOf } from '../../domain/progress/dates';
import { useReminder } from '../../hooks/useReminder';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { Chevron, ListRow } from '../ListRow';
import { ReminderProblem } from '../ReminderProblem';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from './SettingRows';

export function ReminderSettings() {
  const { isOn, time, setOn, pickTime } = useReminder();
  const { formatTime } = useTimeFormat();
  const today = useToday();

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          detail="Only if you haven’t reached your goal"
          isOn={isOn}
          onChange={setOn}
        />
        <ListRow
          title="Reminder time"
          detail={`Around ${formatTime(momentOf(today, time))}`}
          right={<Chevron />}
          onPress={pickTime}
        />
      </RowGroup>
      <ReminderProblem />
    </>
  );
}
