import type { PreviewDriver } from './PreviewDriver';

/** Opens the photo library from the capture screen and picks jpeg. */
export async function choosePhoto(app: PreviewDriver, jpeg: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl(app.t('photo:capture.library')),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}
