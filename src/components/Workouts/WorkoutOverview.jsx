import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { ROUTES } from '../../constants/routes.constants';
import { nameOfCopy } from '../../domain/workout/workout';
import { blockTextOf, lengthTextOf } from '../../helpers/workoutText.helper';
import { useDeleteWorkout } from '../../hooks/mutations/useDeleteWorkout';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useLeave } from '../../hooks/useLeave';
import { useSessionStart } from '../../hooks/useSessionStart';
import { ActionButton } from '../ActionButton';
import { DeleteAction } from '../DeleteAction';
import { GuideSheet } from '../Guide/GuideSheet';
import { IconAction } from '../IconAction';
import { IconLine } from '../IconLine';
import { MissingSensor } from '../MissingSensor';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { SportIcon } from '../SportIcon';
import { TopBar } from '../TopBar';
import { BlockList } from './BlockList';

export function WorkoutOverview({ workout, onStart }) {
  const navigation = useNavigation();
  const access = useAccess();
  const gate = useGate();
  const deleteWorkout = useDeleteWorkout();
  const leave = useLeave();
  const { start, missingSensor, guideProps } = useSessionStart();

  const { id, name, sport, blocks } = workout;
  const openBuilder = (draft) =>
    gate('builder', () => navigation.navigate(ROUTES.builder, { draft }));

  return (
    <Screen>
      <TopBar title="Workout">
        <IconAction
          icon="content-copy"
          label="Copy"
          onPress={() => openBuilder({ name: nameOfCopy(name), sport, blocks })}
        />
        {!workout.builtIn && (
          <>
            <IconAction
              icon="pencil-outline"
              label="Edit"
              onPress={() => openBuilder({ id, name, sport, blocks })}
            />
            <DeleteAction
              name={name}
              message="Your past sessions and totals stay as they are."
              onDelete={() => deleteWorkout(id, { onSuccess: leave })}
            />
          </>
        )}
      </TopBar>
      <ScreenBody>
        <Row>
          <SportIcon sport={sport} />
          <Fill>
            <Text variant="headlineSmall">{name}</Text>
            <Note>{lengthTextOf(blocks)}</Note>
          </Fill>
        </Row>
        {missingSensor && <MissingSensor sensor={missingSensor} />}
        {workout.tip && <IconLine icon="whistle">{workout.tip}</IconLine>}
        <BlockList blocks={blocks} textOf={blockTextOf} />
      </ScreenBody>
      <ScreenFooter>
        {!access.isPro && (
          <Note centered>
            {access.workouts
              ? 'Starting uses your one demo workout.'
              : 'More workouts come with Pro.'}
          </Note>
        )}
        <ActionButton disabled={Boolean(missingSensor)} onPress={() => start('workouts', onStart)}>
          Start
        </ActionButton>
      </ScreenFooter>
      {guideProps && <GuideSheet {...guideProps} />}
    </Screen>
  );
}
