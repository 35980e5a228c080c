import Languages from 'lucide-react-native/icons/languages';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/molecules/ListRow';
import { LanguageSheet } from '../../../components/organisms/LanguageSheet';
import { isOpeningDue } from '../../../features/fortune';
import { THEME_PREFERENCES } from '../../../features/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreferences } from '../../../hooks/usePreferences';
import { useToday } from '../../../hooks/useToday';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { ChoiceCard } from './ChoiceCard';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const { language, theme, openingHiddenUntil, updatePreferences } = usePreferences();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('common:language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsLanguageSheetOpen(true)}
      />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
      <ChoiceCard
        title={t('settings.theme.title')}
        values={THEME_PREFERENCES}
        value={theme}
        getLabel={value => t(`settings.theme.${value}`)}
        onChange={value => updatePreferences({ theme: value })}
      />
      {openingHiddenUntil !== null && !isOpeningDue(today, openingHiddenUntil) && (
        <ListRow
          icon={Sunrise}
          title={t('settings.showOpening')}
          subtitle={t('settings.openingHiddenUntil', { date: formatDate(openingHiddenUntil) })}
          onPress={() => updatePreferences({ openingHiddenUntil: null })}
        />
      )}
    </>
  );
}
