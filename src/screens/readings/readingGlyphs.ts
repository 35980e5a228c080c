import type { Reading } from '../../features/records';

export const READING_GLYPHS: Record<Reading['kind'], string> = {
  palm: '手',
  face: '面',
  name: '名',
};
