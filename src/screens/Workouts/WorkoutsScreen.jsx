import { SectionList, View } from 'react-native';
import { Note } from '../../components/Note';
import { PlanCard } from '../../components/Plan/PlanCard';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { SportPicker } from '../../components/SportPicker';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { TabTitle } from '../../components/TopBar';
import { WorkoutCard } from '../../components/Workouts/WorkoutCard';
import { ROUTES } from '../../constants/routes.constants';
import { builtInWorkoutsOf } from '../../domain/workout/builtInWorkouts';
import { loadMoreOf } from '../../hooks/queries/useDatabaseQuery';
import { useWorkoutsQuery } from '../../hooks/queries/useWorkoutsQuery';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useSettings } from '../../hooks/useSettings';
import { styles } from '../../styles/workouts.styles';
import { space } from '../../theme';

// The rest of the player's own come last, so that however many there are, they bury nothing.
const NEWEST_OWN = 3;

const sectionsOf = (sport, own) =>
  [
    { title: 'Your workouts', data: own.slice(0, NEWEST_OWN) },
    { title: 'With the coach', data: builtInWorkoutsOf(sport) },
    { title: 'More of yours', data: own.slice(NEWEST_OWN) },
  ]
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, key: section.title }));

export function WorkoutsScreen({ navigation }) {
  const { settings, change } = useSettings();
  const { sport } = settings;
  const ownWorkouts = useWorkoutsQuery(sport);
  const { builder: canBuild } = useAccess();
  const gate = useGate();
  const build = () =>
    navigation.navigate(ROUTES.builder, { draft: { name: '', sport, blocks: [] } });

  return (
    <Screen isTab>
      <TabTitle title="Workouts">
        <Tappable
          aria-label="New workout"
          style={{ paddingVertical: space.md }}
          onPress={() => gate('builder', build)}
        >
          <Tag icon={canBuild ? 'plus' : 'lock'}>New workout</Tag>
        </Tappable>
      </TabTitle>
      <SectionList
        sections={sectionsOf(sport, ownWorkouts.data ?? [])}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SportPicker value={sport} onChange={(next) => change({ sport: next })} />
            <PlanCard sport={sport} />
            {ownWorkouts.isError && <QueryResult query={ownWorkouts} />}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Note variant="titleSmall" role="heading" style={styles.sectionTitle}>
            {section.title}
          </Note>
        )}
        renderItem={({ item }) => <WorkoutCard workout={item} />}
        onEndReached={() => loadMoreOf(ownWorkouts)}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
