import { useLinks } from '../../hooks/useLinks';
import { useReminder } from '../../hooks/useReminder';
import { Callout } from '../Callout';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from './SettingRows';

export function ReminderSettings() {
  const { isOn, isDenied, time, setOn, pickTime } = useReminder();
  const { openAppSettings } = useLinks();

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          detail="Only if your ring is still open"
          isOn={isOn}
          onChange={setOn}
        />
        <ListRow
          title="Reminder time"
          detail={`Around ${time}`}
          right={<Chevron />}
          onPress={pickTime}
        />
      </RowGroup>
      {isDenied && (
        <Callout
          isProblem
          title="Notifications are off for Thwock"
          message="Allow them in your phone’s settings, then switch the reminder on again."
          actionLabel="Open phone settings"
          onAction={openAppSettings}
        />
      )}
    </>
  );
}
