import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { createHandLandmarks, IMAGE_SIZE } from '../../../../test/support/syntheticLandmarks';
import { tracePalmLines } from './tracePalmLines';

const LANDMARKS = createHandLandmarks();
const HEART_LINE = 'M630 636H450';
const HEAD_LINE = 'M410 645Q495 660 570 715';
const LIFE_LINE = 'M410 660Q495 700 492 835';

async function drawCreases(path, { skin = '#e8bc9c', crease = '#c08f72', scale = 1 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">
    <rect width="1000" height="1000" fill="${skin}" />
    <path d="${path}" fill="none" stroke="${crease}" stroke-width="4"
      transform="translate(500 900) scale(${scale}) translate(-500 -900)" />
  </svg>`;
  return { ...IMAGE_SIZE, pixels: await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer() };
}

function traceLineNames(image, landmarks = LANDMARKS) {
  return tracePalmLines(image, landmarks).map(({ name }) => name);
}

test.each([
  ['heart_line', HEART_LINE],
  ['head_line', HEAD_LINE],
  ['life_line', LIFE_LINE],
])('a palm with only its %s reports no other line', async (name, path) => {
  expect(traceLineNames(await drawCreases(path))).toEqual([name]);
});

test('the traced points follow the crease in the photo', async () => {
  const [{ points }] = tracePalmLines(await drawCreases(HEART_LINE), LANDMARKS);

  expect(Math.max(...points.map(({ y }) => Math.abs(y - 636)))).toBeLessThan(4);
});

test.each([
  ['light', { skin: '#f5dcc8', crease: '#d0b09c' }],
  ['dark', { skin: '#5a3a28', crease: '#482e20' }],
])('all three lines are found on %s skin', async (_, colors) => {
  const image = await drawCreases(HEART_LINE + HEAD_LINE + LIFE_LINE, colors);

  expect(traceLineNames(image)).toEqual(['heart_line', 'head_line', 'life_line']);
});

test('noise is not reported as a line', () => {
  const pixels = createHash('shake256', { outputLength: 3_000_000 }).update('seed').digest();

  expect(traceLineNames({ ...IMAGE_SIZE, pixels })).toEqual([]);
});

test('a short mark is not reported as a line', async () => {
  expect(traceLineNames(await drawCreases('M560 636H520'))).toEqual([]);
});

test('no line is reported on a palm with too few pixels', async () => {
  const image = await drawCreases(HEART_LINE, { scale: 199 / 300 });

  expect(traceLineNames(image, createHandLandmarks({ palmLengthPx: 199 }))).toEqual([]);
});
