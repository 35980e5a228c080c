import sharp from 'sharp';

import { PHOTO_READING_KINDS } from '../../../src/features/readings';
import { renderBlankPhoto, renderPhoto } from '../../../test/support/generatedPhotos';
import { analyzePhoto } from './analyzePhoto';
import { decodePhoto } from './vision/decodePhoto';

async function analyzeDrawing(kind, transform = photo => photo) {
  const jpeg = await transform(sharp(await renderPhoto(kind))).toBuffer();
  return analyzePhoto(kind, await decodePhoto(jpeg));
}

describe.each(PHOTO_READING_KINDS)('a drawn %s', kind => {
  test('is accepted when mirrored', async () => {
    expect(await analyzeDrawing(kind, photo => photo.flop())).toMatchObject({
      measurements: { kind },
    });
  });

  test('is analysed upright when its rotation is in the EXIF tag', async () => {
    const analysis = await analyzeDrawing(kind, photo =>
      photo.rotate(270).withMetadata({ orientation: 6 }),
    );

    expect(analysis).toMatchObject({ overlay: { aspectRatio: 0.75 } });
  });
});

test('the three creases of the drawn palm are found', async () => {
  expect(await analyzeDrawing('palm')).toMatchObject({
    measurements: { lines: ['heart_line', 'head_line', 'life_line'] },
  });
});

test('the overlay marks the mouth where it is drawn', async () => {
  const points = [250, 350].map(x => ({
    x: expect.closeTo(x / 600, 1.5),
    y: expect.closeTo(508 / 800, 1.5),
  }));

  expect(await analyzeDrawing('face')).toMatchObject({
    overlay: { paths: expect.arrayContaining([{ feature: 'measurement', points }]) },
  });
});

test.each([
  ['lengthened', 'wood', 500],
  ['widened', 'water', 760],
])('a %s face is measured as the %s shape', async (_, element, width) => {
  const analysis = await analyzeDrawing('face', photo => photo.resize(width, 800, { fit: 'fill' }));

  expect(analysis).toMatchObject({ measurements: { element } });
});

test('two faces side by side are rejected', async () => {
  const secondFace = { input: await renderPhoto('face'), left: 600, top: 0 };

  const analysis = await analyzeDrawing('face', photo =>
    photo.extend({ right: 600 }).composite([secondFace]),
  );

  expect(analysis).toEqual({ isAccepted: false, retakeReason: 'multiple_faces' });
});

test.each([
  ['a skin-coloured blank', 'face', 'no_face', () => renderBlankPhoto()],
  ['a skin-coloured blank', 'palm', 'no_hand', () => renderBlankPhoto()],
  ['a single pixel', 'palm', 'no_hand', () => renderBlankPhoto(1, 1)],
  ['a palm', 'face', 'no_face', () => renderPhoto('palm')],
  ['a face', 'palm', 'no_hand', () => renderPhoto('face')],
] as const)('%s is not accepted as a %s', async (_, kind, retakeReason, render) => {
  const analysis = await analyzePhoto(kind, await decodePhoto(await render()));

  expect(analysis).toEqual({ isAccepted: false, retakeReason });
});

test('concurrent analyses equal sequential ones', async () => {
  const tasks = [
    () => analyzeDrawing('face'),
    () => analyzeDrawing('face', photo => photo.resize(500, 800, { fit: 'fill' })),
    () => analyzeDrawing('palm'),
    () => analyzeDrawing('palm', photo => photo.flop()),
  ];
  const sequentialResults: unknown[] = [];
  for (const runTask of tasks) {
    sequentialResults.push(await runTask());
  }

  expect(await Promise.all(tasks.map(runTask => runTask()))).toEqual(sequentialResults);
});
