import { useCore } from '../../hooks/useCore';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from './SettingRows';

export function PrivacySettings() {
  const { crashReports } = useCore().services;
  const { settings, change } = useSettings();

  return (
    <RowGroup title="Privacy">
      <ListRow
        title="Your practice stays on this phone"
        detail="There is no account and no cloud backup."
      />
      {crashReports.isAvailable && (
        <SwitchRow
          title="Send crash reports"
          detail="They hold nothing you typed, and no ID"
          isOn={settings.crashReports}
          onChange={(isOn) => change({ crashReports: isOn })}
        />
      )}
    </RowGroup>
  );
}
