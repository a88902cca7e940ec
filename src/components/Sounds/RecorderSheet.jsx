import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_TAKE_MS } from '../../domain/sound/onset';
import { nameSchema } from '../../domain/typedInput';
import { useCheckedField } from '../../hooks/useCheckedField';
import { useLinks } from '../../hooks/useLinks';
import { useRecorder } from '../../hooks/useRecorder';
import { useTapShield } from '../../hooks/useTapShield';
import { styles } from '../../styles/settings.styles';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Field } from '../Field';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Sheet } from '../Sheet';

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

function TakeControls({ recorder: { isRecording, secondsLeft, problem, loudness, record, stop } }) {
  const { openAppSettings } = useLinks();

  return (
    <>
      <Note>Make one short, sharp sound. Any silence before it is skipped.</Note>
      {problem && (
        <Callout
          isProblem
          {...PROBLEMS[problem]}
          actionLabel="Open phone settings"
          onAction={problem === 'denied' && openAppSettings}
        />
      )}
      <Text variant="headlineSmall">
        {isRecording ? `${secondsLeft} s left` : `You have ${MAX_TAKE_MS / 1000} seconds`}
      </Text>
      <LevelMeter loudness={loudness} />
      <ActionButton onPress={isRecording ? stop : record}>
        {isRecording ? 'Stop' : 'Record'}
      </ActionButton>
    </>
  );
}

export function RecorderSheet({ onPreview, onKeep, onDismiss }) {
  const recorder = useRecorder();
  const { take } = recorder;
  useTapShield(recorder.isRecording);
  const { field, submit } = useCheckedField(nameSchema, 'My sound', (name) => onKeep(take, name));

  return (
    <Sheet title="Your own sound" hasChanges={Boolean(take)} onDismiss={onDismiss}>
      {take ? (
        <>
          <Row>
            <Fill>
              <ActionButton mode="contained-tonal" onPress={() => onPreview(take)}>
                Listen
              </ActionButton>
            </Fill>
            <Fill>
              <ActionButton mode="contained-tonal" onPress={recorder.record}>
                Redo
              </ActionButton>
            </Fill>
          </Row>
          <Field label="Name" {...field} />
          <ActionButton onPress={submit}>Keep</ActionButton>
        </>
      ) : (
        <TakeControls recorder={recorder} />
      )}
    </Sheet>
  );
}
