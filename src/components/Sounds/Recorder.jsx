import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_TAKE_MS } from '../../domain/sound/onset';
import { nameSchema } from '../../domain/typedInput';
import { useLinks } from '../../hooks/useLinks';
import { useRecorder } from '../../hooks/useRecorder';
import { styles } from '../../styles/settings.styles';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Note } from '../Note';
import { OneFieldForm } from '../OneFieldForm';
import { Fill, Row } from '../Row';

const PROBLEMS = {
  denied: {
    title: 'The microphone is off for Thwock',
    message: 'Allow it in your phone’s settings to record a sound.',
  },
  silent: {
    title: 'That take was silent',
    message: 'Make the sound louder, or closer to the phone.',
  },
  failed: {
    title: 'The recording failed',
    message: 'Close other apps that use the microphone, and try again.',
  },
};

function LevelMeter({ loudness }) {
  const level = useAnimatedStyle(() => ({ transform: [{ scaleX: loudness.get() }] }));

  return (
    <View accessible aria-label="Microphone level" style={styles.meter}>
      <Animated.View style={[styles.level, level]} />
    </View>
  );
}

export function Recorder({ onPreview, onKeep }) {
  const { isRecording, take, problem, loudness, record, stop } = useRecorder();
  const { openAppSettings } = useLinks();

  if (take) {
    return (
      <>
        <Row>
          <Fill>
            <ActionButton mode="contained-tonal" onPress={() => onPreview(take)}>
              Listen
            </ActionButton>
          </Fill>
          <Fill>
            <ActionButton mode="contained-tonal" onPress={record}>
              Redo
            </ActionButton>
          </Fill>
        </Row>
        <OneFieldForm
          label="Name"
          schema={nameSchema}
          initialText="My sound"
          submitLabel="Keep"
          onSubmit={(name) => onKeep(take, name)}
        />
      </>
    );
  }

  return (
    <>
      <Note>
        You have {MAX_TAKE_MS / 1000} seconds. Make one short, sharp sound. Any silence before it is
        skipped.
      </Note>
      {problem && (
        <Callout
          isProblem
          {...PROBLEMS[problem]}
          actionLabel="Open phone settings"
          onAction={problem === 'denied' && openAppSettings}
        />
      )}
      <LevelMeter loudness={loudness} />
      <ActionButton onPress={isRecording ? stop : record}>
        {isRecording ? 'Stop' : 'Record'}
      </ActionButton>
    </>
  );
}
