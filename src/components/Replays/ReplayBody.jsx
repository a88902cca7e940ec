import { useState } from 'react';
import { riseDegOf } from '../../domain/motion/vector';
import { useReplayModelQuery } from '../../hooks/queries/useReplayModelQuery';
import { createPlaybackStore } from '../../stores/playback.store';
import { styles } from '../../styles/replays.styles';
import { Callout } from '../Callout';
import { Placeholder } from '../Placeholder';
import { QueryResult } from '../QueryResult';
import { ScreenBody } from '../Screen';
import { CompareSheet } from './CompareSheet';
import { Comparison } from './Comparison';
import { PlaybackControls } from './PlaybackControls';
import { RecordAnother } from './RecordAnother';
import { ReplayKey } from './ReplayKey';
import { ReplayReading } from './ReplayReading';
import { ReplayStage } from './ReplayStage';
import { StageButton } from './StageButton';

const DAMAGED = (
  <Placeholder
    icon="file-alert"
    title="This replay is damaged"
    message="Its motion can’t be read. You can delete it with the bin above."
  />
);

// Format 1 stored no measures, but its frames show the face.
const withFace = (replay, model) => ({
  ...replay,
  faceDeg: replay.faceDeg ?? riseDegOf(model.face),
});

function Player({ model, other, showsSpeeds, children }) {
  const [playback] = useState(() => createPlaybackStore(model));

  return (
    <>
      <ReplayStage model={model} other={other} playback={playback}>
        {children}
      </ReplayStage>
      <ReplayKey model={model} showsSpeeds={showsSpeeds} />
      <PlaybackControls model={model} other={other} playback={playback} />
    </>
  );
}

export function ReplayBody({ replay, showsSpeeds }) {
  const [isPicking, setIsPicking] = useState(false);
  const [other, setOther] = useState(null);
  const query = useReplayModelQuery(replay);
  const otherQuery = useReplayModelQuery(other);
  const [model, otherModel] = [query.data, otherQuery.data];

  function compareWith(picked) {
    setIsPicking(false);
    setOther(picked);
  }

  if (!model) return <QueryResult query={query}>{() => DAMAGED}</QueryResult>;

  return (
    <>
      <Player
        key={otherModel && other.id}
        model={model}
        other={otherModel}
        showsSpeeds={showsSpeeds}
      >
        {other ? (
          <StageButton icon="close" onPress={() => setOther(null)}>
            Stop comparing
          </StageButton>
        ) : (
          <StageButton icon="compare" onPress={() => setIsPicking(true)}>
            Compare
          </StageButton>
        )}
        <RecordAnother sport={replay.sport} />
      </Player>
      <ScreenBody key={otherModel ? 'comparison' : 'reading'} style={styles.reading}>
        {(otherModel === null || otherQuery.isError) && (
          <Callout isProblem message="That replay can’t be read, so it can’t be compared." />
        )}
        {otherModel ? (
          <Comparison
            replay={withFace(replay, model)}
            other={withFace(other, otherModel)}
            showsSpeeds={showsSpeeds}
          />
        ) : (
          <ReplayReading replay={withFace(replay, model)} showsSpeeds={showsSpeeds} />
        )}
      </ScreenBody>
      {isPicking && (
        <CompareSheet replay={replay} onPick={compareWith} onDismiss={() => setIsPicking(false)} />
      )}
    </>
  );
}
