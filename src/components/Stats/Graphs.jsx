import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { pageCountOf, periodOf } from '../../domain/progress/periods';
import { useToday } from '../../hooks/useToday';
import { Choices } from '../Choices';
import { Chevron, ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Placeholder } from '../Placeholder';
import { RowGroup } from '../RowGroup';
import { CalendarPanel } from './CalendarPanel';
import { Pager } from './Pager';
import { periodTextOf } from './periodText';
import { Records } from './Records';
import { SpeedPanel } from './SpeedPanel';
import { StrokeMixPanel } from './StrokeMixPanel';
import { VolumeChart } from './VolumeChart';

const PERIOD_LABELS = { day: 'Days', week: 'Weeks', month: 'Months' };

export function Graphs({ firstDate }) {
  const navigation = useNavigation();
  const today = useToday();
  const [{ unit, page }, setView] = useState({ unit: 'day', page: 0 });

  if (!firstDate) {
    return (
      <Placeholder
        icon="chart-bar"
        title="No graphs yet"
        message="They start with your first swing."
        actionLabel="Go to Home"
        onAction={() => navigation.navigate(ROUTES.home)}
      />
    );
  }

  // All the graphs of a period turn their pages together.
  const periodAt = (index) => periodOf(unit, index, today);
  const paging = {
    page,
    pageCount: pageCountOf(unit, firstDate, today),
    title: periodTextOf(periodAt(page)),
    onPage: (next) => setView({ unit, page: next }),
  };

  return (
    <>
      <Choices
        label="Period"
        labels={PERIOD_LABELS}
        value={unit}
        onChange={(next) => setView({ unit: next, page: 0 })}
      />
      <Panel title={`Swings by ${unit}`}>
        <Pager key={unit} {...paging}>
          {(index, width) => <VolumeChart period={periodAt(index)} field="swings" width={width} />}
        </Pager>
      </Panel>
      <SpeedPanel unit={unit} paging={paging} periodAt={periodAt} />
      <Panel title="Time practised">
        <Pager key={unit} {...paging}>
          {(index, width) => (
            <VolumeChart period={periodAt(index)} field="practiceSec" width={width} />
          )}
        </Pager>
      </Panel>
      <StrokeMixPanel period={periodAt(page)} />
      <CalendarPanel firstDate={firstDate} />
      <Records />
      <RowGroup>
        <ListRow
          title="Session history"
          right={<Chevron />}
          onPress={() => navigation.navigate(ROUTES.history)}
        />
      </RowGroup>
    </>
  );
}
