import { useState } from 'react';
import { STROKE_LABELS } from '../../constants/labels.constants';
import { ANY_STROKE } from '../../domain/progress/records';
import { labelsOf } from '../../helpers/format.helper';
import { useStrokeDaysQuery } from '../../hooks/queries/useStrokeDaysQuery';
import { usePeriods } from '../../hooks/usePeriods';
import { ChoiceStrip } from '../Choices';
import { Panel } from '../Panel';
import { CalendarPanel } from './CalendarPanel';
import { PeriodChoices, PeriodPager } from './PeriodPager';
import { Records } from './Records';
import { SpeedPanel } from './SpeedPanel';
import { StrokeMixPanel } from './StrokeMixPanel';
import { VolumeChart } from './VolumeChart';

function StrokeSpeeds({ periods, sport }) {
  const [chosen, setChosen] = useState(null);
  const played = Object.keys(useStrokeDaysQuery(sport).data ?? {});
  const labels = { ...labelsOf(played, STROKE_LABELS), [ANY_STROKE]: 'All strokes' };
  const stroke = chosen in labels ? chosen : Object.keys(labels)[0];

  return (
    <SpeedPanel periods={periods} sport={sport} stroke={stroke}>
      <ChoiceStrip label="Stroke" labels={labels} value={stroke} onChange={setChosen} />
    </SpeedPanel>
  );
}

const VolumePanel = ({ title, periods, field }) => (
  <Panel title={title}>
    <PeriodPager periods={periods}>
      {(period, width) => <VolumeChart period={period} field={field} width={width} />}
    </PeriodPager>
  </Panel>
);

export function Graphs({ firstDate, sport }) {
  const periods = usePeriods(firstDate, 'day');

  return (
    <>
      <PeriodChoices periods={periods} />
      <StrokeSpeeds periods={periods} sport={sport} />
      <VolumePanel title={`Swings by ${periods.unit}`} periods={periods} field="swings" />
      <VolumePanel title="Time practised" periods={periods} field="practiceSec" />
      <StrokeMixPanel period={periods.periodAt(periods.page)} />
      <CalendarPanel firstDate={firstDate} />
      <Records />
    </>
  );
}
