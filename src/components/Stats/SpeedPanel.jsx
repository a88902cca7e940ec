import { useState } from 'react';
import { SPEED_LABELS, SPORT_LABELS } from '../../constants/labels.constants';
import { useSettings } from '../../hooks/useSettings';
import { colors } from '../../theme';
import { Choices } from '../Choices';
import { Legend } from '../Legend';
import { Panel } from '../Panel';
import { Pager } from './Pager';
import { SpeedChart } from './SpeedChart';

export function SpeedPanel({ unit, paging, periodAt }) {
  const [sport, setSport] = useState(useSettings().settings.sport);
  const [field, setField] = useState('ballSpeedMps');

  return (
    <Panel title="Speed trend">
      <Pager key={unit} {...paging}>
        {(index, width) => (
          <SpeedChart period={periodAt(index)} sport={sport} field={field} width={width} />
        )}
      </Pager>
      <Legend entries={{ Best: colors.court[sport], Average: colors.charcoal }} />
      <Choices label="Speed" labels={SPEED_LABELS} value={field} onChange={setField} />
      <Choices label="Sport" labels={SPORT_LABELS} value={sport} onChange={setSport} />
    </Panel>
  );
}
