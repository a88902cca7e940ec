import { usualRangesOf } from '../../domain/replay/usualRanges';
import { capitalised, formatSpeed, racketWordOf } from '../../helpers/format.helper';
import { useSettings } from '../../hooks/useSettings';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { RangeScale } from './RangeScale';
import { faceTextOf, pathTextOf } from './readingText';

const usualTextOf = (usual, textOf) => usual && `Usual: ${usual.map(textOf).join(' to ')}`;

export function ReplayMeasures({ replay }) {
  const { units } = useSettings().settings;
  const usual = usualRangesOf(replay);
  const measures = [
    {
      field: 'ballSpeedMps',
      label: 'Ball (est.)',
      text: formatSpeed(replay, units),
      textOf: (ballSpeedMps) => formatSpeed({ ballSpeedMps }, units),
    },
    {
      field: 'headSpeedMps',
      label: capitalised(racketWordOf(replay.sport)),
      text: formatSpeed(replay, units, 'headSpeedMps'),
    },
    { field: 'pathDeg', label: 'Path', text: pathTextOf(replay.pathDeg), textOf: pathTextOf },
    { field: 'faceDeg', label: 'Face', text: faceTextOf(replay.faceDeg), textOf: faceTextOf },
  ].filter(({ field }) => replay[field] !== null);

  return (
    <Panel>
      {measures.map(({ field, label, text, textOf }) => (
        <RangeScale
          key={field}
          label={label}
          text={text}
          value={replay[field]}
          usual={usual[field]}
          usualText={usualTextOf(usual[field], textOf)}
        />
      ))}
      <Note variant="bodySmall">
        {measures.some(({ field }) => usual[field]) &&
          'Usual ranges come from a few recorded players, and aren’t targets. '}
        The face is only as true as your grip.
      </Note>
    </Panel>
  );
}
