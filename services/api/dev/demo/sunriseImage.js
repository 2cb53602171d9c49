import { clamp } from 'es-toolkit';
import sharp from 'sharp';

const WIDTH = 1040;
const HEIGHT = 544;
const SKY_TOP_COLOR = [250, 201, 139];
const SKY_BOTTOM_COLOR = [245, 150, 95];
const SUN = { color: [255, 241, 214], x: 725, y: 250, radius: 102 };

/** `points` are the `[x, y]` corners of a ridge line, from the left edge to the right. */
const RIDGES = [
  {
    color: [180, 104, 58],
    points: [
      [0, 335],
      [150, 198],
      [345, 355],
      [520, 252],
      [755, 395],
      [920, 312],
      [WIDTH, 355],
    ],
  },
  {
    color: [78, 46, 21],
    points: [
      [0, 465],
      [290, 368],
      [565, 470],
      [825, 395],
      [WIDTH, 462],
    ],
  },
];

function mixColors(background, foreground, opacity) {
  const weight = clamp(opacity, 0, 1);
  return background.map((value, channel) => value + (foreground[channel] - value) * weight);
}

function getRidgeY({ points }, x) {
  const index = points.findIndex(([pointX]) => pointX > x);
  const [[startX, startY], [endX, endY]] = points.slice(index - 1);
  return startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

/** Returns a PNG of a sunrise over hills. It is drawn by pixel because the API blocks SVG input. */
export function drawSunriseImage() {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let x = 0; x < WIDTH; x += 1) {
    const ridges = RIDGES.map((ridge) => ({ color: ridge.color, y: getRidgeY(ridge, x) }));
    for (let y = 0; y < HEIGHT; y += 1) {
      let color = mixColors(SKY_TOP_COLOR, SKY_BOTTOM_COLOR, y / HEIGHT);
      color = mixColors(color, SUN.color, SUN.radius - Math.hypot(x - SUN.x, y - SUN.y));
      for (const ridge of ridges) color = mixColors(color, ridge.color, y - ridge.y);
      pixels.set(color, (y * WIDTH + x) * 3);
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .png()
    .toBuffer();
}
