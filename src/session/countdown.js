import { COUNTDOWN_SEC } from '../constants/session.constants';

/** Counts down aloud while the player takes up the grip. Returns the function that cancels it. */
export function startCountdown(session, onDone) {
  let timer;

  function tick(secondsLeft) {
    if (secondsLeft === 0) return onDone();
    session.live.setState({ secondsLeft });
    session.playTone('tick');
    timer = setTimeout(() => tick(secondsLeft - 1), 1000);
  }

  tick(COUNTDOWN_SEC);
  return () => clearTimeout(timer);
}
