import { LEVEL_LABELS } from '../../constants/labels.constants';
import { LEVELS, suggestLevel } from '../../domain/swing/levels';
import { hitScoreOf } from '../../domain/swing/summary';
import { useSettings } from '../../hooks/useSettings';
import { Callout } from '../Callout';

/** Offers another level when `playedLevel` proved too easy or too hard. */
export function LevelOffer({ swings, playedLevel }) {
  const { settings, change } = useSettings();
  const level = suggestLevel(playedLevel, hitScoreOf(swings));
  if (!level) return null;

  const name = LEVEL_LABELS[level];
  if (settings.level === level) {
    return <Callout icon="check-circle" message={`Your next session is at ${name} level.`} />;
  }

  const isHarder = LEVELS.indexOf(level) > LEVELS.indexOf(playedLevel);
  return (
    <Callout
      icon={isHarder ? 'trending-up' : 'trending-down'}
      message={
        isHarder
          ? 'Nearly every swing was a hit. Ready for more?'
          : 'Few swings were hits. An easier level may suit you.'
      }
      actionLabel={`Switch to ${name}`}
      onAction={() => change({ level })}
    />
  );
}
