import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Seal } from '../../components/atoms/Seal';
import { Stack } from '../../components/atoms/Stack';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Notice } from '../../components/molecules/Notice';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { Screen } from '../../components/organisms/Screen';
import { CREDITS } from '../../config/credits';

const CREDIT_KEYS = Object.keys(CREDITS) as (keyof typeof CREDITS)[];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen eyebrow={t('eyebrow', { version })} title={t('title')}>
      <HeroCard watermark="甲">
        <Seal />
        <AppText>{t('introduction')}</AppText>
      </HeroCard>
      <Card gap="md">
        <SectionTitle title={t('creditsTitle')} />
        {CREDIT_KEYS.map(key => (
          <Stack key={key} gap="none">
            <AppText variant="label">{t(`credits.${key}`)}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {CREDITS[key]}
            </AppText>
          </Stack>
        ))}
      </Card>
      <Notice tone="neutral" message={t('translations')} />
      <Disclaimer />
    </Screen>
  );
}
