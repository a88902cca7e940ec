import { PRODUCT_IDS } from '../domain/access/entitlement';

export const SPORT_LABELS = { tennis: 'Tennis', padel: 'Padel', pickleball: 'Pickleball' };

export const STROKE_LABELS = {
  forehand: 'Forehand',
  backhand: 'Backhand',
  serve: 'Serve',
  volley: 'Volley',
  dink: 'Dink',
};

export const HAND_LABELS = { left: 'Left', right: 'Right' };

export const LEVEL_LABELS = {
  starter: 'Starter',
  club: 'Club',
  advanced: 'Advanced',
  tour: 'Tour',
};

export const UNIT_LABELS = { kmh: 'km/h', mph: 'mph' };

export const SPEED_LABELS = { ballSpeedMs: 'Ball speed', headSpeedMs: 'Racket speed' };

export const SESSION_LABELS = {
  free: 'Free Hitting',
  rally: 'Rally',
  workout: 'Workout',
  analysis: 'Shot Analysis',
};

export const PLAN_LABELS = { [PRODUCT_IDS.yearly]: 'Yearly', [PRODUCT_IDS.monthly]: 'Monthly' };
