import { useNavigation } from '@react-navigation/native';
import { UNIT_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceField } from '../Choices';
import { RowGroup } from '../RowGroup';
import { ProRow, SwitchRow, WideRow } from './SettingRows';

export function FeedbackSettings() {
  const { settings, change } = useSettings();
  const navigation = useNavigation();
  const { speeds } = useAccess();
  const gate = useGate();

  return (
    <RowGroup title="Sound and speed">
      <ProRow
        feature="sounds"
        title="Hit sounds"
        detail="Choose, shuffle or record your own"
        onOpen={() => navigation.navigate(ROUTES.sounds)}
      />
      <SwitchRow
        title="Vibrate on each hit"
        isOn={settings.vibrate}
        onChange={(vibrate) => change({ vibrate })}
      />
      <SwitchRow
        title="Speak each speed"
        detail="In Free Hitting"
        isOn={settings.speakSpeed}
        isLocked={!speeds}
        onChange={(speakSpeed) => gate('speeds', () => change({ speakSpeed }))}
      />
      <WideRow>
        <ChoiceField
          label="Units"
          hint="Speeds are estimates for a clean hit. They leave out how far your arm travels, so they read lower than a radar would."
          labels={UNIT_LABELS}
          value={settings.units}
          onChange={(units) => change({ units })}
        />
      </WideRow>
    </RowGroup>
  );
}
