import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { ChipGroup } from '../molecules/ChipGroup';
import { Sheet } from './Sheet';

type Props = { isOpen: boolean; onClose: () => void };

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value], isUserText: true }));

/** Changes the app's language. Each language is listed in its own name and script. */
export function LanguageSheet({ isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { language, updatePreferences } = usePreferences();

  function selectOption(selectedLanguage: Language): void {
    onClose();
    updatePreferences({ language: selectedLanguage });
  }

  return (
    <Sheet title={t('language')} isOpen={isOpen} onClose={onClose}>
      <ChipGroup label={t('language')} options={OPTIONS} value={language} onChange={selectOption} />
    </Sheet>
  );
}
