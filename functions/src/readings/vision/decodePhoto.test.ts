import sharp from 'sharp';

import { renderBlankPhoto, renderPhoto } from '../../../../test/support/generatedPhotos';
import { decodePhoto, validatePhoto } from './decodePhoto';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;

async function loadPhoto(file) {
  return decodePhoto(await validatePhoto(file.toString('base64')));
}

function expectRejection(file, reason) {
  return expect(loadPhoto(file)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { reason },
  });
}

test('a file at the size limit is decoded', async () => {
  const { width } = await loadPhoto(Buffer.concat([await renderBlankPhoto()], MAX_BYTE_COUNT));

  expect(width).toBe(600);
});

test('a file one byte over the size limit is rejected', async () => {
  await expectRejection(
    Buffer.concat([await renderBlankPhoto()], MAX_BYTE_COUNT + 1),
    'file_too_large',
  );
});

test('a header that declares too many pixels is rejected', async () => {
  const jpeg = await renderBlankPhoto();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8001, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(8000, frameHeaderOffset + 7);

  await expectRejection(jpeg, 'too_many_pixels');
});

test('a PNG is rejected', async () => {
  await expectRejection(
    await sharp(await renderBlankPhoto())
      .png()
      .toBuffer(),
    'not_jpeg',
  );
});

test.each([
  ['header', 20],
  ['pixel data', 10_000],
])('a JPEG that is truncated in its %s is rejected', async (_, byteCount) => {
  await expectRejection((await renderPhoto('palm')).subarray(0, byteCount), 'corrupt_file');
});

test('a large photo is downscaled', async () => {
  const { width, height } = await loadPhoto(await renderBlankPhoto(4000, 3000));

  expect([width, height]).toEqual([1280, 960]);
});

test.each(['b-w', 'cmyk'])('a JPEG in the %s colour space is decoded to RGB', async colorSpace => {
  const jpeg = await sharp(await renderBlankPhoto(10, 10))
    .toColourspace(colorSpace)
    .jpeg()
    .toBuffer();

  expect((await loadPhoto(jpeg)).pixels).toHaveLength(10 * 10 * 3);
});
