import { useState } from 'react';
import { WorkoutOverview } from '../../components/Workouts/WorkoutOverview';
import { WorkoutRun } from '../../components/Workouts/WorkoutRun';

export function PlayerScreen({ route }) {
  const { workout, startsAtOnce = false } = route.params;
  const [isStarted, setIsStarted] = useState(startsAtOnce);

  return isStarted ? (
    <WorkoutRun workout={workout} />
  ) : (
    <WorkoutOverview workout={workout} onStart={() => setIsStarted(true)} />
  );
}
