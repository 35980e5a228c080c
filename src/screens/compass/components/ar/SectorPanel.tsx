import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { Notice } from '../../../../components/molecules/Notice';
import { findMountain } from '../../../../features/compass';
import type { CompassStore } from '../../../../store/compassStore';
import { useSortedHomes } from '../../hooks/useSortedHomes';
import { CalibrationPrompt } from '../CalibrationPrompt';
import { SectorStars } from './SectorStars';

type Props = { store: CompassStore };

/** The selected home's stars for the direction in view, or the reason that there are none. */
export function SectorPanel({ store }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const homes = useSortedHomes();
  const [selectedHomeId, setSelectedHomeId] = useState<string | null>(null);
  const needsCalibration = useStore(store, state => state.needsCalibration);
  const direction = useStore(store, ({ cameraHeadingDegrees }) =>
    cameraHeadingDegrees === null ? null : findMountain(cameraHeadingDegrees).direction,
  );

  if (needsCalibration) return <CalibrationPrompt />;
  if (direction === null) return <Notice message={t('ar.holdUpright')} />;
  if (homes.length === 0) return <Notice message={t('ar.noHomes')} tone="neutral" />;

  const home = homes.find(({ id }) => id === selectedHomeId) ?? homes[0];
  return (
    <>
      <ChipGroup
        label={t('homes.title')}
        layout="scroll"
        options={homes.map(({ id, name }) => ({ value: id, label: name, isUserText: true }))}
        value={home.id}
        onChange={setSelectedHomeId}
      />
      <SectorStars home={home} direction={direction} />
    </>
  );
}
