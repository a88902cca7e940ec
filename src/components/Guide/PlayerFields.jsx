import { HAND_LABELS, LEVEL_LABELS } from '../../constants/labels.constants';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceField } from '../Choices';

export function HandField() {
  const { settings, change } = useSettings();
  return (
    <ChoiceField
      label="Playing hand"
      labels={HAND_LABELS}
      value={settings.hand}
      onChange={(hand) => change({ hand })}
    />
  );
}

export function LevelField() {
  const { settings, change } = useSettings();
  return (
    <ChoiceField
      label="Level"
      hint="Higher levels need a faster swing to sound a hit."
      labels={LEVEL_LABELS}
      value={settings.level}
      onChange={(level) => change({ level })}
    />
  );
}
