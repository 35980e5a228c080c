import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import { analyzeName, getReadingName } from '../../features/names';
import { ComparisonTable } from './components/ComparisonTable';
import { NameForm } from './components/NameForm';
import { NameSelector } from './components/NameSelector';
import { useFitSubject } from './hooks/useFitSubject';
import { useNameReadings } from './hooks/useNameReadings';

type Props = StaticScreenProps<{ readingId: string; profileId?: string } | undefined>;

const MAX_NAME_COUNT = 3;

function limitSelection(readingIds: string[]): string[] {
  return [...new Set(readingIds)].slice(0, MAX_NAME_COUNT);
}

/** Initially selects the reading with readingId and the newest other names. */
export function NameComparisonScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { readings, saveName } = useNameReadings();
  const subject = useFitSubject(params?.profileId);
  const [requestedIds, setRequestedIds] = useState(() =>
    limitSelection([...(params ? [params.readingId] : []), ...readings.map(({ id }) => id)]),
  );
  // Another device can delete a requested reading while this screen is open.
  const selectedReadings = readings.filter(({ id }) => requestedIds.includes(id));
  const selectedIds = selectedReadings.map(({ id }) => id);
  const isFull = selectedIds.length === MAX_NAME_COUNT;
  return (
    <Screen eyebrow={t('compare.choose')} title={t('compare.title')}>
      {readings.length > 0 && (
        <NameSelector
          readings={readings}
          selectedIds={selectedIds}
          isFull={isFull}
          onChange={setRequestedIds}
        />
      )}
      {isFull && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('compare.full')}
        </AppText>
      )}
      {/* Hidden, not unmounted, so that the typed text survives a full selection. */}
      <View style={isFull && styles.hidden}>
        <NameForm
          submitLabel={t('compare.add')}
          onSubmit={name => setRequestedIds([...selectedIds, saveName(name)])}
        />
      </View>
      {selectedReadings.length > 0 && (
        <ComparisonTable
          analyses={selectedReadings.map(getReadingName).map(analyzeName)}
          subject={subject}
        />
      )}
      <Notice tone="neutral" message={t('grids.origin')} />
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
