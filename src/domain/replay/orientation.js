import { Vector3 } from 'three';

// The court's axes: y is up, x is the player's right, and the net lies toward -z.
export const UP = new Vector3(0, 1, 0);

// The phone's axes: its top edge points to the racket's tip, and its screen is the string face.
export const shaftOf = (orientation) => new Vector3(0, 1, 0).applyQuaternion(orientation);
export const faceOf = (orientation) => new Vector3(0, 0, 1).applyQuaternion(orientation);
