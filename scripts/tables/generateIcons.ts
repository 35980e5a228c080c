/** Writes the launcher icons of both platforms and src/assets/logo.png, the splash screen's source. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { sealColors } from '../../src/theme/colors';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CANVAS_SIZE = 1024;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Renders 甲子 on a rounded square. A null cornerRadius omits the background. */
async function renderSeal(glyphSize: number, cornerRadius: number | null): Promise<Buffer> {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${sealColors.background}"/>`;
  const layers = await Promise.all(
    ['甲', '子'].map(async (glyph, index) => {
      const { data, info } = await sharp({
        text: {
          text: `<span foreground="${sealColors.glyph}">${glyph}</span>`,
          font: `Noto Serif SC SemiBold ${glyphSize}`,
          fontfile: path.join(ROOT_DIRECTORY, 'src/assets/fonts/NotoSerifSC-SemiBold.ttf'),
          rgba: true,
        },
      })
        .png()
        .toBuffer({ resolveWithObject: true });
      const centerY = CANVAS_SIZE / 2 + (index - 0.5) * glyphSize * 1.04;
      return {
        input: data,
        left: Math.round((CANVAS_SIZE - info.width) / 2),
        top: Math.round(centerY - info.height / 2),
      };
    }),
  );
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${background}</svg>`;
  return sharp(Buffer.from(canvas)).composite(layers).png().toBuffer();
}

async function main(): Promise<void> {
  const logo = await renderSeal(350, 260);
  writeFileSync(path.join(ROOT_DIRECTORY, 'src/assets/logo.png'), logo);

  // The App Store rejects an icon with an alpha channel.
  await sharp(await renderSeal(350, 0))
    .removeAlpha()
    .toFile(path.join(ROOT_DIRECTORY, 'ios/Jiazi/Images.xcassets/AppIcon.appiconset/AppIcon.png'));

  const androidIcons = [
    { name: 'ic_launcher', sizeDp: 48, image: logo },
    { name: 'ic_launcher_round', sizeDp: 48, image: await renderSeal(330, CANVAS_SIZE / 2) },
    // Only the central 66 dp of an adaptive icon is visible under every mask.
    { name: 'ic_launcher_foreground', sizeDp: 108, image: await renderSeal(220, null) },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { name, sizeDp, image } of androidIcons) {
      await sharp(image)
        .resize(sizeDp * scale)
        .toFile(
          path.join(ROOT_DIRECTORY, `android/app/src/main/res/mipmap-${density}/${name}.png`),
        );
    }
  }
}

main();
