import { countDescendants, isCategory, listNodes, MAX_MAP_COORDINATE } from './partnerMap.js';

export const MAP_CENTER = { x: 0, y: 0, width: 72, height: 72 };

const CATEGORY_SIZE = {
  minWidth: 76,
  maxWidth: 184,
  height: 44,
  twoLineHeight: 56,
  padding: 34,
  characterWidth: 7.8,
};
const CIRCLE_SIZE = { min: 68, max: 108, padding: 18, characterWidth: 6.6, characterArea: 290 };

const ITEM_GAP = 14;
const FIRST_SEARCH_RADIUS = 116;
const SEARCH_STEP = 36;

/** Estimates the width of `text` in lower-case Latin letters. */
function estimateLength(text) {
  return [...text].reduce((length, character) => {
    const isFullWidth = character.codePointAt(0) >= 0x2600;
    if (isFullWidth) return length + 2;
    return length + (character === character.toLowerCase() ? 1 : 1.3);
  }, 0);
}

function getCategorySize(label) {
  const { minWidth, maxWidth, height, twoLineHeight, padding, characterWidth } = CATEGORY_SIZE;
  const width = Math.round(estimateLength(label) * characterWidth + padding);
  if (width > maxWidth) return { width: maxWidth, height: twoLineHeight };
  return { width: Math.max(width, minWidth), height };
}

function getCircleSize(label) {
  const { min, max, padding, characterWidth, characterArea } = CIRCLE_SIZE;
  const wordWidth = Math.max(...label.split(' ').map(estimateLength)) * characterWidth + padding;
  const blockWidth = Math.sqrt(estimateLength(label) * characterArea);
  const diameter = Math.round(Math.min(Math.max(wordWidth, blockWidth, min), max));
  return { width: diameter, height: diameter };
}

/** A collapsed category's label ends in the number of items that it hides. */
export function getNodeLabel(node) {
  const hiddenCount = node.data.collapsed ? countDescendants(node) : 0;
  return hiddenCount > 0 ? `${node.name} +${hiddenCount}` : node.name;
}

/** Sizes follow from the text, so that placement and hit testing need no measurement. */
export function getItemSize({ type, label }) {
  return isCategory({ type }) ? getCategorySize(label) : getCircleSize(label);
}

/** Returns `{ x, y, width, height }`, where `x` and `y` are the centre. */
export function getNodeFrame(node) {
  return { x: node.x, y: node.y, ...getItemSize({ type: node.type, label: getNodeLabel(node) }) };
}

/** Returns the position of `node` relative to its parent, or to the centre for a root. */
export function getParentOffset(node) {
  const origin = node.parent ?? MAP_CENTER;
  return { x: node.x - origin.x, y: node.y - origin.y };
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + ITEM_GAP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + ITEM_GAP
  );
}

function isInBounds({ x, y }) {
  return Math.max(Math.abs(x), Math.abs(y)) <= MAX_MAP_COORDINATE;
}

/** Lists points on a circle around `anchor`, alternating to either side of `startAngle`. */
function listRingPoints(anchor, { radius, startAngle }) {
  const pointCount = Math.ceil((2 * Math.PI * radius) / SEARCH_STEP);
  return Array.from({ length: pointCount }, (_, index) => {
    const stepCount = Math.ceil(index / 2) * (index % 2 === 0 ? -1 : 1);
    const angle = startAngle + (stepCount * 2 * Math.PI) / pointCount;
    return {
      x: Math.round(anchor.x + radius * Math.cos(angle)),
      y: Math.round(anchor.y + radius * Math.sin(angle)),
    };
  });
}

function getOutwardAngle(node) {
  if (!node) return -Math.PI / 2;
  const { x, y } = getParentOffset(node);
  return Math.atan2(y, x);
}

/**
 * Returns the position nearest to `parent` (null for the centre) where an item of `size` overlaps
 * nothing, collapsed items included. It prefers the side that faces away from the parent's parent.
 */
export function findFreePosition(roots, { parent, size }) {
  const frames = [MAP_CENTER, ...listNodes(roots).map(getNodeFrame)];
  const startAngle = getOutwardAngle(parent);

  function isFree(point) {
    const candidate = { ...point, ...size };
    return isInBounds(point) && !frames.some((frame) => isOverlapping(frame, candidate));
  }

  for (let radius = FIRST_SEARCH_RADIUS; ; radius += SEARCH_STEP) {
    const position = listRingPoints(parent ?? MAP_CENTER, { radius, startAngle }).find(isFree);
    if (position) return position;
  }
}
