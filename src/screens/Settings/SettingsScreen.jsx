import Constants from 'expo-constants';
import { Note } from '../../components/Note';
import { Screen, ScreenBody } from '../../components/Screen';
import { DataSettings } from '../../components/Settings/DataSettings';
import { FeedbackSettings } from '../../components/Settings/FeedbackSettings';
import { GoalSettings } from '../../components/Settings/GoalSettings';
import { PrivacySettings } from '../../components/Settings/PrivacySettings';
import { ReminderSettings } from '../../components/Settings/ReminderSettings';
import { SubscriptionSettings } from '../../components/Settings/SubscriptionSettings';
import { SwingSettings } from '../../components/Settings/SwingSettings';
import { TabTitle } from '../../components/TopBar';

export function SettingsScreen() {
  return (
    <Screen isTab>
      <TabTitle title="Settings" />
      <ScreenBody>
        <GoalSettings />
        <ReminderSettings />
        <SwingSettings />
        <FeedbackSettings />
        <SubscriptionSettings />
        <DataSettings />
        <PrivacySettings />
        <Note variant="bodySmall" centered>
          Thwock {Constants.expoConfig?.version}
        </Note>
      </ScreenBody>
    </Screen>
  );
}
