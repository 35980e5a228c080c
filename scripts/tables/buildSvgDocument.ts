import type { IconifyJSON } from '@iconify-json/noto';

/** Returns one icon of an Iconify set as an SVG document. */
export function buildSvgDocument(iconSet: IconifyJSON, iconName: string): string {
  const { body, width = iconSet.width, height = iconSet.height } = iconSet.icons[iconName];
  return `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
}
