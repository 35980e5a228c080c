import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/molecules/ListRow';
import { LanguagePicker } from '../../../components/organisms/LanguagePicker';
import { isOpeningDue } from '../../../features/fortune';
import { THEME_PREFERENCES } from '../../../features/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreferences } from '../../../hooks/usePreferences';
import { useToday } from '../../../hooks/useToday';
import { ChoiceCard } from './ChoiceCard';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const { formatDate } = useFormatters();
  const today = useToday();
  const { language, theme, openingHiddenUntil, updatePreferences } = usePreferences();
  return (
    <>
      <LanguagePicker value={language} onChange={value => updatePreferences({ language: value })} />
      <ChoiceCard
        title={t('theme.title')}
        values={THEME_PREFERENCES}
        value={theme}
        getLabel={value => t(`theme.${value}`)}
        onChange={value => updatePreferences({ theme: value })}
      />
      {openingHiddenUntil !== null && !isOpeningDue(today, openingHiddenUntil) && (
        <ListRow
          icon={Sunrise}
          title={t('showOpening')}
          subtitle={t('openingHiddenUntil', { date: formatDate(openingHiddenUntil) })}
          onPress={() => updatePreferences({ openingHiddenUntil: null })}
        />
      )}
    </>
  );
}
