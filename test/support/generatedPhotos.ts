import { join } from 'node:path';

import sharp from 'sharp';

import type { PhotoReadingKind } from '../../src/features/readings';

/** Renders a 600 x 800 drawing of a face or a left palm, which the real models accept. */
export function renderPhoto(kind: PhotoReadingKind): Promise<Buffer> {
  return sharp(join(__dirname, '../fixtures/photos', `${kind}.svg`))
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function renderBlankPhoto(width = 600, height = 800): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#e0b394' } })
    .jpeg()
    .toBuffer();
}
