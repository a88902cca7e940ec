import { useState } from 'react';
import { speedLabelsOf } from '../../helpers/format.helper';
import { colors } from '../../theme';
import { Choices } from '../Choices';
import { Legend } from '../Legend';
import { Panel } from '../Panel';
import { PeriodPager } from './PeriodPager';
import { SpeedChart, typicalOf } from './SpeedChart';

/** Its children are further controls. */
export function SpeedPanel({ periods, sport, stroke, children }) {
  const [field, setField] = useState('ballSpeedMps');

  return (
    <Panel title="Speed trend">
      {children}
      <Choices label="Speed" labels={speedLabelsOf(sport)} value={field} onChange={setField} />
      <PeriodPager periods={periods}>
        {(period, width) => (
          <SpeedChart period={period} sport={sport} stroke={stroke} field={field} width={width} />
        )}
      </PeriodPager>
      <Legend entries={{ Best: colors.court[sport], [typicalOf(stroke).label]: colors.charcoal }} />
    </Panel>
  );
}
