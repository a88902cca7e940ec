import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { isScored } from '../../domain/swing/summary';
import { strokeNameOf } from '../../helpers/format.helper';
import { useGate } from '../../hooks/useGate';
import { ActionButton } from '../ActionButton';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Tag } from '../Tag';
import { CorrectStrokeAction } from './CorrectStrokeAction';
import { sentenceOf } from './readingText';
import { ReplayMeasures } from './ReplayMeasures';

// Format 1 did not store whether a replay was a hit.
function HitMark({ replay }) {
  if (replay.hit) return <Tag icon="tennis-ball">Hit</Tag>;
  return replay.hit === false && isScored(replay) && <Note>Under hit speed</Note>;
}

export function ReplayReading({ replay, showsSpeeds }) {
  const gate = useGate();

  return (
    <>
      <View>
        <Row>
          <Fill>
            <Text variant="titleLarge">{strokeNameOf(replay)}</Text>
          </Fill>
          <HitMark replay={replay} />
        </Row>
        <Text variant="bodyMedium">{sentenceOf(replay, showsSpeeds)}</Text>
      </View>
      {showsSpeeds ? (
        <ReplayMeasures replay={replay} />
      ) : (
        <ActionButton mode="contained-tonal" icon="lock" onPress={() => gate('speeds')}>
          See speeds
        </ActionButton>
      )}
      <Note variant="bodySmall">The figure and the ball’s flight are illustrations.</Note>
      <CorrectStrokeAction replay={replay} />
    </>
  );
}
