import type { PreviewDriver } from './PreviewDriver';

/** Opens the date picker of the control that shows label, and confirms a YYYY-MM-DD date. */
export async function pickDate(app: PreviewDriver, label: string, date: string): Promise<void> {
  await app.pressText(label);
  await app.page.getByTestId('date-picker').fill(date);
  await app.pressControl(app.t('common:actions.done'));
}
