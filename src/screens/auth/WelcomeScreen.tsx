import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { FieldError } from '../../components/atoms/FieldError';
import { Checkbox } from '../../components/molecules/Checkbox';
import { DisclaimerCard } from '../../components/molecules/DisclaimerCard';
import { LanguagePicker } from '../../components/organisms/LanguagePicker';
import { SCREEN_SCROLL_PROPS, ScreenFrame } from '../../components/organisms/ScreenFrame';
import { useDataController } from '../../hooks/useDataStores';
import { usePreferences } from '../../hooks/usePreferences';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useDataController();
  const { language, updatePreferences } = usePreferences();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function acceptWelcome(): void {
    setHasSubmitted(true);
    if (isAgeConfirmed) {
      session.setState({ hasAcceptedWelcome: true });
    }
  }

  const footer = (
    <>
      <Checkbox
        label={t('welcome.ageConfirmation')}
        isChecked={isAgeConfirmed}
        onChange={setIsAgeConfirmed}
      />
      {hasSubmitted && !isAgeConfirmed && <FieldError message={t('welcome.ageRequired')} />}
      <Button label={t('welcome.continue')} onPress={acceptWelcome} />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <ScrollView {...SCREEN_SCROLL_PROPS}>
        <WelcomeHero />
        <LanguagePicker
          value={language}
          onChange={value => updatePreferences({ language: value })}
        />
        <DisclaimerCard title={t('welcome.disclaimerTitle')} />
      </ScrollView>
    </ScreenFrame>
  );
}
