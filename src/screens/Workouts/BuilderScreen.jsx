import { useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Field } from '../../components/Field';
import { Figure } from '../../components/Figure';
import { Note } from '../../components/Note';
import { Fill, Row } from '../../components/Row';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SportPicker } from '../../components/SportPicker';
import { TopBar } from '../../components/TopBar';
import { BlockSheet } from '../../components/Workouts/BlockSheet';
import { LeaveGuard } from '../../components/Workouts/LeaveGuard';
import { SortableBlocks } from '../../components/Workouts/SortableBlocks';
import { durationSecOf, MAX_BLOCKS } from '../../domain/workout/workout';
import { countOf, formatClock } from '../../helpers/format.helper';
import { useSettings } from '../../hooks/useSettings';
import { useTapShield } from '../../hooks/useTapShield';
import { useWorkoutDraft } from '../../hooks/useWorkoutDraft';
import { styles } from '../../styles/workouts.styles';

export function BuilderScreen({ route, navigation }) {
  const start = route.params.draft;
  const editor = useWorkoutDraft(start);
  const { draft, change, errors, isSaved } = editor;
  const { blocks, sport } = draft;
  const changeSettings = useSettings().change;
  const [openBlock, setOpenBlock] = useState(null);
  const scrollRef = useAnimatedRef();
  useTapShield(blocks.length);

  // The list follows the chosen sport, so switch to the one that shows this workout.
  useEffect(() => {
    if (!isSaved) return;
    changeSettings({ sport });
    navigation.popToTop();
  }, [isSaved, sport, changeSettings, navigation]);

  function submitBlock(block) {
    editor.putBlock(block);
    setOpenBlock(null);
  }

  function submit() {
    // The name and its error are at the top.
    scrollRef.current.scrollTo({ y: 0 });
    editor.save();
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <TopBar title={start.id ? 'Edit workout' : 'New workout'} />
        <ScreenBody ref={scrollRef}>
          <Field
            label="Name"
            value={draft.name}
            error={errors.name}
            onChangeText={(name) => change({ name })}
          />
          <SportPicker value={sport} onChange={editor.setSport} />
          <SortableBlocks
            blocks={blocks}
            scrollRef={scrollRef}
            onChange={(next) => change({ blocks: next })}
            onEdit={setOpenBlock}
            onDuplicate={editor.duplicateBlock}
          />
          {blocks.length === 0 && (
            <Note centered>
              A block is one stroke, for a number of reps or seconds, and then a rest.
            </Note>
          )}
          {errors.blocks && <Callout isProblem message={errors.blocks} />}
          {blocks.length < MAX_BLOCKS ? (
            <ActionButton mode="outlined" onPress={() => setOpenBlock(editor.newBlock())}>
              Add block
            </ActionButton>
          ) : (
            <Note centered>A workout holds up to {MAX_BLOCKS} blocks.</Note>
          )}
        </ScreenBody>
        <ScreenFooter>
          <Row>
            <Figure
              label={countOf(blocks.length, 'block')}
              value={formatClock(durationSecOf(blocks))}
              unit="min"
            />
            <Fill>
              <ActionButton onPress={submit}>Save</ActionButton>
            </Fill>
          </Row>
        </ScreenFooter>
      </KeyboardAvoidingView>
      {openBlock && (
        <BlockSheet
          sport={sport}
          block={openBlock}
          onSubmit={submitBlock}
          onDismiss={() => setOpenBlock(null)}
        />
      )}
      <LeaveGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
}
