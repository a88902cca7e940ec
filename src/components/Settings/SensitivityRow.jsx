import Slider from '@react-native-community/slider';
import { Text } from 'react-native-paper';
import { SENSITIVITY_LIMITS } from '../../domain/settings';
import { formatPercent } from '../../helpers/format.helper';
import { useAccess } from '../../hooks/useAccess';
import { useSettings } from '../../hooks/useSettings';
import { colors, TOUCH_TARGET } from '../../theme';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { ProRow, WideRow } from './SettingRows';

// The slider works in whole percent, as its floats would land just outside the limits.
const percentOf = (sensitivity) => Math.round(sensitivity * 100);

export function SensitivityRow() {
  const { settings, change } = useSettings();
  if (!useAccess().sensitivity) {
    return <ProRow feature="sensitivity" title="Sensitivity" detail="Fine-tune your level" />;
  }

  return (
    <WideRow>
      <Row>
        <Fill>
          <Text variant="titleMedium">Sensitivity</Text>
        </Fill>
        <Note>{formatPercent(settings.sensitivity)}</Note>
      </Row>
      <Slider
        accessibilityLabel="Sensitivity"
        minimumValue={percentOf(SENSITIVITY_LIMITS.min)}
        maximumValue={percentOf(SENSITIVITY_LIMITS.max)}
        step={5}
        value={percentOf(settings.sensitivity)}
        onValueChange={(percent) => change({ sensitivity: Math.round(percent) / 100 })}
        minimumTrackTintColor={colors.charcoal}
        maximumTrackTintColor={colors.silver}
        thumbTintColor={colors.charcoal}
        style={{ height: TOUCH_TARGET }}
      />
      <Note variant="bodySmall">Higher makes hits easier. Speeds stay the same.</Note>
    </WideRow>
  );
}
