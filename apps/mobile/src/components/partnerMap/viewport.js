// A viewport is `{ x, y, scale }`: the offset of the map's origin from the centre of the canvas, in
// screen points, and the zoom. A frame is `{ x, y, width, height }` around its centre, in map units.

import { MAP_CENTER } from '@daystone/domain/partnerMapLayout';
import { clamp } from 'react-native-reanimated';
import { sizes, spacing } from '../../styles/layout';

const MIN_SCALE = 0.05;
const MAX_SCALE = 2.5;
const FIT_PADDING = spacing.base;

/** The height at the foot of the canvas that the buttons and the home bar cover. */
const CONTROLS_HEIGHT = 2 * sizes.button;

/** A touch this many screen points outside an item still selects it. */
const HIT_SLOP = spacing.xs;

/** Returns the viewport that puts `point` in the middle of the area above the buttons. */
export function centerViewport(point, scale) {
  return { x: -point.x * scale, y: -point.y * scale - CONTROLS_HEIGHT / 2, scale };
}

/** Returns the viewport that shows all `frames` and the map's centre, at a scale of at most 1. */
export function fitViewport(frames, canvasSize) {
  const allFrames = [MAP_CENTER, ...frames];
  const left = Math.min(...allFrames.map(({ x, width }) => x - width / 2));
  const right = Math.max(...allFrames.map(({ x, width }) => x + width / 2));
  const top = Math.min(...allFrames.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...allFrames.map(({ y, height }) => y + height / 2));

  const scale = Math.min(
    (canvasSize.width - 2 * FIT_PADDING) / (right - left),
    (canvasSize.height - 2 * FIT_PADDING - CONTROLS_HEIGHT) / (bottom - top),
  );
  return centerViewport(
    { x: (left + right) / 2, y: (top + bottom) / 2 },
    clamp(scale, MIN_SCALE, 1),
  );
}

export function isFrameInView(frame, { x, y, scale }, canvasSize) {
  const centered = centerViewport(frame, scale);
  return (
    2 * Math.abs(x - centered.x) + frame.width * scale <= canvasSize.width &&
    2 * Math.abs(y - centered.y) + frame.height * scale <= canvasSize.height - CONTROLS_HEIGHT
  );
}

function convertToMapPoint(canvasPoint, viewport, canvasSize) {
  'worklet';
  return {
    x: (canvasPoint.x - canvasSize.width / 2 - viewport.x) / viewport.scale,
    y: (canvasPoint.y - canvasSize.height / 2 - viewport.y) / viewport.scale,
  };
}

/** Returns the topmost of `frames`, which are in drawing order, under `canvasPoint`. */
export function findFrameAt(frames, canvasPoint, viewport, canvasSize) {
  'worklet';
  const point = convertToMapPoint(canvasPoint, viewport, canvasSize);
  const slop = HIT_SLOP / viewport.scale;
  return frames.findLast(
    ({ x, y, width, height }) =>
      Math.abs(point.x - x) <= width / 2 + slop && Math.abs(point.y - y) <= height / 2 + slop,
  );
}

/** Multiplies the scale by `scaleChange` and keeps the map point under `focalPoint` in position. */
export function zoomViewport(viewport, focalPoint, scaleChange, canvasSize) {
  'worklet';
  const point = convertToMapPoint(focalPoint, viewport, canvasSize);
  const scale = clamp(viewport.scale * scaleChange, MIN_SCALE, MAX_SCALE);
  return {
    x: viewport.x + point.x * (viewport.scale - scale),
    y: viewport.y + point.y * (viewport.scale - scale),
    scale,
  };
}
