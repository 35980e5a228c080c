import type { LessonId } from '../../features/learn';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

type LessonProgress = {
  completedIds: ReadonlySet<string>;
  completeLesson: (lessonId: LessonId) => void;
  resetLesson: (lessonId: LessonId) => void;
};

/** A record's ID is its lesson's, so completing a lesson on two devices leaves one record. */
export function useLessonProgress(): LessonProgress {
  const records = useRecords('lessonProgress');
  const { saveRecord, deleteRecord } = useRecordActions('lessonProgress');
  const { clock } = useServices();
  return {
    completedIds: new Set(records.map(record => record.lessonId)),
    completeLesson: lessonId => saveRecord(lessonId, { lessonId, completedAt: clock.getNow() }),
    resetLesson: deleteRecord,
  };
}
