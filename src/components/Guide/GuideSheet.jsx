import { ActionButton } from '../ActionButton';
import { IconLine } from '../IconLine';
import { Sheet } from '../Sheet';
import { GripPicture } from './GripPicture';
import { HandField, LevelField } from './PlayerFields';

export function GuideSheet({ onDone, onDismiss }) {
  return (
    <Sheet
      title="Before you swing"
      onDismiss={onDismiss}
      footer={<ActionButton onPress={onDone}>Got it</ActionButton>}
    >
      <GripPicture />
      <IconLine icon="hand-back-right">
        Hold the phone like a handle: top edge toward the racket’s tip, screen parallel to the
        strings.
      </IconLine>
      <IconLine icon="shield-check">
        Use a wrist strap and dry hands. Clear the space around you, and check the ceiling.
      </IconLine>
      <HandField />
      <LevelField />
    </Sheet>
  );
}
