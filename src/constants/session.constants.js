/** Time to take up the grip before swings count. */
export const COUNTDOWN_SEC = 3;
