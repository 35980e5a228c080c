import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Touchable } from '../../../components/atoms/Touchable';
import { CheckInButton } from '../../../components/organisms/CheckInButton';
import { FortuneHero } from '../../../components/organisms/FortuneHero';
import { getTone, type DailyFortune } from '../../../features/fortune';
import { spacing } from '../../../theme';

type Props = { fortune: DailyFortune };

export function TodayHero({ fortune }: Props): ReactElement {
  const { t } = useTranslation(['fortune', 'home']);
  const navigation = useNavigation();
  return (
    <FortuneHero
      fortune={fortune}
      title={t(`tones.${getTone(fortune.total)}`)}
      summary={t(`headlines.${fortune.textKeys.headline}`)}
      link={
        <Touchable
          onPress={() => navigation.navigate('FortuneDay', { isExplained: true })}
          style={styles.link}
        >
          <AppText variant="label" color="secondary">
            {t('home:why', { score: fortune.total })}
          </AppText>
        </Touchable>
      }
    >
      <CheckInButton />
    </FortuneHero>
  );
}

// The negative margin keeps the touch target without separating the link from the summary.
const styles = StyleSheet.create({ link: { marginVertical: -spacing.sm } });
