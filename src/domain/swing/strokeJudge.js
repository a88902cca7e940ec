import { FOLLOW_THROUGH_MS } from './bursts';
import { belongsTo, carriesTheHand, isLike, isSurelyAStroke, WIND_UP } from './strokeRules';

/** The longest from a stroke's peak to its count: by then any stroke that it led to has ended. */
const LONGEST_WAIT_MS = WIND_UP.withinMs + FOLLOW_THROUGH_MS;

/** Decides which bursts are strokes, and reports those in order. */
export function createStrokeJudge(onStroke) {
  let lastStroke = null;
  // A burst that may yet turn out to be the backswing of the next one.
  let doubtful = null;

  function count(burst) {
    lastStroke = burst;
    doubtful = null;
    onStroke(burst);
  }

  function settle() {
    if (doubtful) count(doubtful);
  }

  const mayBeAStroke = (burst) =>
    carriesTheHand(burst) &&
    ![lastStroke, doubtful].some((other) => other && belongsTo(burst, other));

  function judge(burst) {
    const isSure = isSurelyAStroke(burst);
    if (!isSure && !mayBeAStroke(burst)) return;

    if (doubtful && !belongsTo(doubtful, burst)) count(doubtful);
    if (isSure || (lastStroke && isLike(burst, lastStroke))) count(burst);
    else doubtful = burst;
  }

  function advanceTo(tMs) {
    if (doubtful && tMs - doubtful.peakMs >= LONGEST_WAIT_MS) settle();
  }

  return { judge, advanceTo, settle };
}
