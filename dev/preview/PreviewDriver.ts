import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import type { TabName } from '../../src/navigation/tabs';
import { createSeededAccount, type SeededAccount, type SeedOptions } from '../seedAccount';
import { PREVIEW_URL } from './chromium';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the browser preview as a user does. Shared by the browser tests and the screenshots. */
export class PreviewDriver {
  private readonly i18n: i18n;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.i18n = createI18n(language);
  }

  /** Translates a key with its namespace, such as 'common:actions.back'. */
  t = (key: string, values?: Record<string, unknown>): string =>
    this.i18n.t(key, { ...values, defaultValue: key });

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    // A dialog or sheet is the last element of the document, so its controls take precedence.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressControl(name: string | RegExp, role?: Role): Promise<void> {
    await this.getControl(name, role).click();
  }

  async pressText(text: string | RegExp): Promise<void> {
    await this.getText(text).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async goBack(): Promise<void> {
    await this.pressControl(this.t('common:actions.back'));
  }

  async closeSheet(): Promise<void> {
    await this.pressControl(this.t('common:actions.close'));
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.page.getByTestId(tabName).click();
  }

  async openTile(tileName: string): Promise<void> {
    await this.page.getByTestId(`tile-${tileName}`).click();
  }

  async launchApp(): Promise<void> {
    await this.page.goto(PREVIEW_URL, { timeout: 600_000 });
  }

  async acceptWelcome(): Promise<void> {
    await this.pressControl(this.t('account:welcome.ageConfirmation'), 'checkbox');
    await this.pressControl(this.t('account:welcome.continue'));
  }

  async signIn({ email, password }: Pick<SeededAccount, 'email' | 'password'>): Promise<void> {
    await this.fillField(this.t('account:signIn.email'), email);
    await this.fillField(this.t('account:signIn.password'), password);
    await this.pressControl(this.t('account:signIn.submit'));
  }

  /** Signs in to a new account. With a profile, it resolves on Home, past the Opening screen. */
  async launchSignedIn(seedOptions: SeedOptions = {}): Promise<SeededAccount> {
    const account = await createSeededAccount({
      language: this.language,
      openingHiddenUntil: '2099-01-01',
      ...seedOptions,
    });
    await this.launchApp();
    await this.acceptWelcome();
    await this.signIn(account);
    if (seedOptions.hasProfile !== false) {
      await this.page.getByTestId('HomeTab').waitFor({ timeout: 90_000 });
    }
    return account;
  }
}
