import { useState } from 'react';
import { View } from 'react-native';
import { Choices, ChoiceStrip } from '../../components/Choices';
import { GuideSheet } from '../../components/Guide/GuideSheet';
import { PagedList } from '../../components/PagedList';
import { Placeholder } from '../../components/Placeholder';
import { ReplayRow } from '../../components/Replays/ReplayRow';
import { StarAction } from '../../components/Replays/StarAction';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TopBar';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { ANY_STROKE } from '../../domain/progress/records';
import { useReplaysQuery } from '../../hooks/queries/useReplaysQuery';
import { useSessionStart } from '../../hooks/useSessionStart';
import { space } from '../../theme';

const STAR_LABELS = { all: 'All', starred: 'Starred' };
const STROKE_FILTER_LABELS = { [ANY_STROKE]: 'Any stroke', ...STROKE_LABELS };

function emptyTextOf({ starredOnly, stroke }) {
  const replays = stroke === ANY_STROKE ? 'replays' : `${stroke} replays`;
  if (starredOnly) {
    return { title: `No starred ${replays}`, message: 'Star the ones you want to find again.' };
  }
  return {
    title: stroke === ANY_STROKE ? 'No replays yet – record one from Home' : `No ${replays} yet`,
  };
}

export function ReplaysScreen({ navigation }) {
  const [stars, setStars] = useState('all');
  const [stroke, setStroke] = useState(ANY_STROKE);
  const filter = { starredOnly: stars === 'starred', stroke };
  const { start, missingSensor, guideProps } = useSessionStart();
  const record = () => start('capture', () => navigation.navigate(ROUTES.capture));

  return (
    <Screen isTab>
      <TabTitle title="Replays" />
      <PagedList
        query={useReplaysQuery(filter)}
        header={
          <View style={{ gap: space.sm }}>
            <Choices label="Show" labels={STAR_LABELS} value={stars} onChange={setStars} />
            <ChoiceStrip
              label="Stroke"
              labels={STROKE_FILTER_LABELS}
              value={stroke}
              onChange={setStroke}
            />
          </View>
        }
        empty={
          <Placeholder
            icon={filter.starredOnly ? 'star-outline' : 'rotate-orbit'}
            {...emptyTextOf(filter)}
            actionLabel="Record one now"
            onAction={!filter.starredOnly && !missingSensor && record}
          />
        }
        renderRow={(replay) => (
          <ReplayRow
            replay={replay}
            action={<StarAction replay={replay} />}
            onPress={() => navigation.navigate(ROUTES.viewer, { id: replay.id })}
          />
        )}
      />
      {guideProps && <GuideSheet {...guideProps} />}
    </Screen>
  );
}
