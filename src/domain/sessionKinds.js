/** What each kind of session is like. Its key is stored with the session. */
export const SESSION_KINDS = {
  free: { label: 'Free Hitting', hasHits: true, offersReplays: true },
  rally: { label: 'Rally', hasHits: false, offersReplays: false },
  workout: { label: 'Workout', hasHits: true, offersReplays: true },
  analysis: { label: 'Shot Analysis', hasHits: true, offersReplays: false },
};
