import { useState } from 'react';

import type { HeadingMeasurement } from '../../../features/compass';
import {
  convertHomeToDraft,
  createHomeDraft,
  resolveHomeDraft,
  type HomeDraft,
  type ResolvedHome,
} from '../../../features/flyingStars';
import type { Home } from '../../../features/records';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useRecord } from '../../../hooks/useRecords';

/** homeId opens a saved home; otherwise measurement, if given, is the facing of a new one. */
export type HomeSource = { homeId?: string; measurement?: HeadingMeasurement };

export type SaveStatus = 'new' | 'modified' | 'saved';

type HomeEditor = {
  draft: HomeDraft;
  /** null while the build year or the facing is invalid. */
  home: ResolvedHome | null;
  savedHome: Home | undefined;
  saveStatus: SaveStatus;
  /** False for a new chart with neither a name nor rooms, which is only a look-up. */
  hasUnsavedWork: boolean;
  updateDraft: (changes: Partial<HomeDraft>) => void;
  saveHome: () => void;
};

export function useHomeEditor(source: HomeSource): HomeEditor {
  const { createRecord, saveRecord } = useRecordActions('homes');
  const [homeId, setHomeId] = useState(source.homeId);
  // Only the edited fields are held here, so that the others follow a sync from another device.
  const [edits, setEdits] = useState<Partial<HomeDraft>>({});
  const savedHome = useRecord('homes', homeId);

  const baseDraft = savedHome ? convertHomeToDraft(savedHome) : createHomeDraft(source.measurement);
  const draft = { ...baseDraft, ...edits };
  const home = resolveHomeDraft(draft);
  const isModified = JSON.stringify(draft) !== JSON.stringify(baseDraft);
  const savedHomeStatus = isModified ? 'modified' : 'saved';

  function saveHome(): void {
    if (!home) {
      return;
    }
    if (savedHome) {
      saveRecord(savedHome.id, home);
    } else {
      setHomeId(createRecord(home));
    }
    setEdits({});
  }

  return {
    draft,
    home,
    savedHome,
    saveStatus: savedHome ? savedHomeStatus : 'new',
    hasUnsavedWork: savedHome
      ? isModified
      : draft.name !== '' || Object.keys(draft.rooms).length > 0,
    updateDraft: changes => setEdits(previousEdits => ({ ...previousEdits, ...changes })),
    saveHome,
  };
}
