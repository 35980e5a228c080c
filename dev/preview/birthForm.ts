import type { Gender } from '../../src/features/records';
import type { PreviewDriver } from './PreviewDriver';

type BirthFields = { name: string; gender: Gender; date: string; time: string; placeQuery: string };

/** Fills the profile form and leaves the place suggestions open. date is YYYY-MM-DD. */
export async function fillBirthFields(app: PreviewDriver, fields: BirthFields): Promise<void> {
  const [year, month, day] = fields.date.split('-');
  await app.fillField(app.t('profile:identity.name'), fields.name);
  await app.pressControl(app.t(`profile:identity.${fields.gender}`), 'radio');
  for (const [part, text] of Object.entries({ year, month, day })) {
    await app.fillField(app.t(`profile:date.${part}`), text);
  }
  await app.fillField(app.t('profile:time.title'), fields.time);
  await app.fillField(app.t('profile:place.title'), fields.placeQuery);
}

export async function selectFirstSuggestion(app: PreviewDriver): Promise<void> {
  await app.page.getByTestId('suggestion').first().click();
}
