import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { ChipGroup } from '../molecules/ChipGroup';
import { ListRow } from '../molecules/ListRow';
import { Sheet } from './Sheet';

type Props = { value: Language; onChange: (language: Language) => void };

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value], isUserText: true }));

/** A row that opens the list of languages, each in its own name and script. */
export function LanguagePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(language: Language): void {
    setIsOpen(false);
    onChange(language);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language')}
        subtitle={LANGUAGE_NAMES[value]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('language')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChipGroup label={t('language')} options={OPTIONS} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
