import { useState } from 'react';
import { useReplayModelQuery } from '../../hooks/queries/useReplayModelQuery';
import { createPlaybackStore } from '../../stores/playback.store';
import { Placeholder } from '../Placeholder';
import { QueryResult } from '../QueryResult';
import { ScreenFooter } from '../Screen';
import { PlaybackControls } from './PlaybackControls';
import { ReplayFigures } from './ReplayFigures';
import { ReplayStage } from './ReplayStage';

const DAMAGED = (
  <Placeholder
    icon="file-alert"
    title="This replay is damaged"
    message="Its motion can’t be read. You can delete it with the bin above."
  />
);

function Player({ replay, model, showsSpeeds }) {
  const [playback] = useState(() => createPlaybackStore(model));

  return (
    <>
      <ReplayStage model={model} playback={playback} />
      <ScreenFooter>
        <ReplayFigures replay={replay} model={model} showsSpeeds={showsSpeeds} />
        <PlaybackControls model={model} playback={playback} />
      </ScreenFooter>
    </>
  );
}

export function ReplayBody({ replay, showsSpeeds }) {
  return (
    <QueryResult query={useReplayModelQuery(replay)}>
      {(model) =>
        model ? <Player replay={replay} model={model} showsSpeeds={showsSpeeds} /> : DAMAGED
      }
    </QueryResult>
  );
}
