import { setSensors } from '../../dev/preview/setSensors';
import { expect, test } from './fixtures';

test('a locked reading becomes a saved home whose stars appear in the AR view', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTile('compass');
  await setSensors(app.page, { headingDegrees: 172 });
  await app.pressControl('Lock the reading');
  await app.pressControl('Flying Stars');
  await app.fillField('Year built', '2019');
  await expect(app.getText('Double stars at the sitting')).toBeVisible();

  await app.fillField('Name of this home', 'Armenian Street');
  await app.pressControl('Save home');
  await app.goBack();
  await app.pressControl('AR view');
  await setSensors(app.page, { headingDegrees: 0 });

  await expect(app.page.getByLabel(/^North: .* Mountain star 8, water star 8/)).toBeVisible();
  await expect(app.page.getByText('N2', { exact: true }).first()).toBeInViewport();
  await expect(app.page.getByText('S2', { exact: true })).not.toBeInViewport();
});

test('without a sensor the dial follows a drag', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTile('compass');
  await setSensors(app.page, { headingDegrees: 0, isSensorMissing: true });
  const { x, y, width } = (await app.getControl(/^Luopan dial/, 'img').boundingBox())!;
  const center = { x: x + width / 2, y: y + width / 2 };

  await app.page.mouse.move(center.x + 100, center.y);
  await app.page.mouse.down();
  await app.page.mouse.move(center.x, center.y - 100, { steps: 10 });
  await app.page.mouse.up();

  await expect(app.page.getByLabel('Facing in degrees')).toHaveValue('90');
});
