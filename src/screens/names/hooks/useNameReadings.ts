import { useMemo } from 'react';
import { createNameReading, type Name } from '../../../features/names';
import type { Reading } from '../../../features/records';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';

type NameReadings = {
  /** Newest first. */
  readings: Reading[];
  /** Returns the ID of the reading. A name that is already saved moves to the top and keeps its forms. */
  saveName: (name: Name) => string;
};

export function useNameReadings(): NameReadings {
  const { clock } = useServices();
  const { createRecord, saveRecord } = useRecordActions('readings');
  const allReadings = useRecords('readings');
  const readings = useMemo(
    () =>
      allReadings.filter(({ kind }) => kind === 'name').sort((a, b) => b.createdAt - a.createdAt),
    [allReadings],
  );

  function saveName(name: Name): string {
    const data = createNameReading(name, clock.getNow());
    const saved = readings.find(
      ({ input, surnameLength }) => input === data.input && surnameLength === data.surnameLength,
    );
    if (!saved) {
      return createRecord(data);
    }
    saveRecord(
      saved.id,
      createNameReading({ ...name, countedForms: saved.countedForms }, data.createdAt),
    );
    return saved.id;
  }

  return { readings, saveName };
}
