import { useState } from 'react';
import { GOAL_PRESETS, goalSchema } from '../../domain/progress/goal';
import { countOf } from '../../helpers/format.helper';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceField } from '../Choices';
import { OneFieldSheet } from '../OneFieldSheet';
import { RowGroup } from '../RowGroup';
import { ProRow, WideRow } from './SettingRows';

const PRESET_LABELS = Object.fromEntries(GOAL_PRESETS.map((goal) => [goal, String(goal)]));

export function GoalSettings() {
  const { settings, change } = useSettings();
  const goal = settings.goalSwings;
  const [isTyping, setIsTyping] = useState(false);

  function setGoal(goalSwings) {
    setIsTyping(false);
    change({ goalSwings });
  }

  return (
    <>
      <RowGroup title="Daily goal">
        <WideRow>
          <ChoiceField
            label="Swings a day"
            labels={PRESET_LABELS}
            value={goal}
            onChange={(preset) => setGoal(Number(preset))}
          />
        </WideRow>
        <ProRow
          feature="customGoal"
          title="Your own number"
          detail={!GOAL_PRESETS.includes(goal) && `${countOf(goal, 'swing')} a day`}
          onOpen={() => setIsTyping(true)}
        />
      </RowGroup>
      {isTyping && (
        <OneFieldSheet
          title="Your daily goal"
          label="Swings"
          inputMode="numeric"
          schema={goalSchema}
          initialText={String(goal)}
          onSubmit={setGoal}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
