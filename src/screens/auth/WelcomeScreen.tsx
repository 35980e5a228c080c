import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { FieldError } from '../../components/atoms/FieldError';
import { Row, Stack } from '../../components/atoms/Stack';
import { Checkbox } from '../../components/molecules/Checkbox';
import { DisclaimerCard } from '../../components/molecules/DisclaimerCard';
import { HeroScreen } from '../../components/organisms/HeroScreen';
import { LanguageSheet } from '../../components/organisms/LanguageSheet';
import { useDataController } from '../../hooks/useDataStores';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useDataController();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function acceptWelcome(): void {
    setHasSubmitted(true);
    if (isAgeConfirmed) {
      session.setState({ hasAcceptedWelcome: true });
    }
  }

  const footer = (
    <Stack>
      <Checkbox
        label={t('welcome.ageConfirmation')}
        isChecked={isAgeConfirmed}
        onChange={setIsAgeConfirmed}
      />
      {hasSubmitted && !isAgeConfirmed && <FieldError message={t('welcome.ageRequired')} />}
      <Button variant="gold" label={t('welcome.continue')} onPress={acceptWelcome} />
    </Stack>
  );
  return (
    <>
      <HeroScreen footer={footer}>
        <Row justify="flex-end">
          <Chip
            isUserText
            icon={Languages}
            label={languageName}
            accessibilityLabel={t('welcome.languageLabel', { language: languageName })}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </Row>
        <WelcomeHero />
        <DisclaimerCard title={t('welcome.disclaimerTitle')} />
      </HeroScreen>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </>
  );
}
