export const colors = {
  charcoal: '#171C21',
  slate: '#272F37',
  steel: '#414C57',
  grey: '#59636E',
  silver: '#AEB7C0',
  line: '#DFE3E7',
  mist: '#E9ECEF',
  ground: '#F4F5F7',
  white: '#FFFFFF',

  // For fills and on charcoal. It is too pale for text on white.
  ball: '#D5F23D',
  ballPale: '#F0FABF',
  ballRich: '#9CC713',

  error: '#B3261E',
  errorPale: '#FCEBEA',
  errorOnCharcoal: '#FFB4AB',
  scrim: 'rgba(10, 13, 16, 0.6)',

  court: { tennis: '#2F7D5B', padel: '#2563B8', pickleball: '#7048B8' },

  // Where contact belongs. Nothing that is measured has this colour.
  guide: '#FF8AD8',

  // From slow to fast.
  speedScale: ['#2F6BFF', '#22C7E6', '#F5D93B', '#FF3B30'],
};
