import {
  BufferGeometry,
  CylinderGeometry,
  DoubleSide,
  Float32BufferAttribute,
  Group,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Quaternion,
  Vector3,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { lerp, range } from '../../../domain/math';
import { uprightFrom } from '../../../domain/motion/rotation';

export const groupOf = (...objects) => new Group().add(...objects);

/** One mesh, and so one draw call, from many pieces. */
export const meshOf = (geometries, material) => new Mesh(mergeGeometries(geometries), material);

export const solid = (color) => new MeshLambertMaterial({ color });

// Plain opacity: three's real glass needs multisampling, which expo-gl lacks.
export const seeThrough = (color, opacity, options) =>
  new MeshBasicMaterial({
    color,
    opacity,
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    ...options,
  });

/** Thin lines, each a pair of [x, y, z] points. */
export function linesOf(pairs, color, opacity) {
  const geometry = new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute(pairs.flat(2), 3),
  );
  return new LineSegments(
    geometry,
    new LineBasicMaterial({ color, opacity, transparent: true, depthWrite: false }),
  );
}

/** The rotation that points an upright shape along `direction`. */
export const pointingAlong = (direction) => new Quaternion().copy(uprightFrom(direction)).invert();

/** A rod between two [x, y, z] points. */
export function rodBetween(from, to, radius) {
  const along = new Vector3(...to).sub(new Vector3(...from));
  return new CylinderGeometry(radius, radius, along.length(), 8)
    .translate(0, along.length() / 2, 0)
    .applyQuaternion(pointingAlong(along))
    .translate(...from);
}

/** Values about `step` apart, from `from` to `to`, both included. */
export function evenSteps(from, to, step) {
  const count = Math.max(1, Math.round(Math.abs(to - from) / step));
  return range(count + 1).map((index) => lerp(from, to, index / count));
}

export const BOTH_SIDES = [-1, 1];

export function placeAtPose(object, pose) {
  object.position.copy(pose.hand);
  object.quaternion.copy(pose.orientation);
  return object;
}

export const named = (name, object) => Object.assign(object, { name });
