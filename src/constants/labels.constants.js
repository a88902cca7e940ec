import { PRODUCT_IDS } from '../domain/access/entitlement';
import { AUTO } from '../domain/sports';
import { CALLED, MIXED } from '../domain/workout/blocks';

export const SPORT_LABELS = { tennis: 'Tennis', padel: 'Padel', pickleball: 'Pickleball' };

export const STROKE_LABELS = {
  forehand: 'Forehand',
  backhand: 'Backhand',
  serve: 'Serve',
  volley: 'Volley',
  dink: 'Dink',
  overhead: 'Overhead',
};

export const PICK_LABELS = { [AUTO]: 'Auto', ...STROKE_LABELS };

export const BLOCK_LABELS = { ...STROKE_LABELS, [MIXED]: 'Mixed', [CALLED]: 'Called' };

export const EFFORT_LABELS = { easy: 'Easy', match: 'Match pace', flatOut: 'Flat out' };

export const SPIN_LABELS = { topspin: 'Topspin', flat: 'Flat', slice: 'Slice' };

export const HAND_LABELS = { left: 'Left', right: 'Right' };

export const LEVEL_LABELS = {
  starter: 'Starter',
  club: 'Club',
  advanced: 'Advanced',
  tour: 'Tour',
};

export const UNIT_LABELS = { kmh: 'km/h', mph: 'mph' };

export const PRODUCT_LABELS = { [PRODUCT_IDS.yearly]: 'Yearly', [PRODUCT_IDS.monthly]: 'Monthly' };

export const LAPSE_TEXTS = {
  ended: { title: 'Pro has ended', detail: 'Everything is kept' },
  unconfirmed: { title: 'Couldn’t confirm Pro', detail: 'Go online to check it' },
};
