import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import {
  deleteDraft,
  listDraftSummaries,
  loadDraft,
  saveDraft,
} from '../../services/database/draftRepository';
import { isBlankDraft } from '../../services/drafts/draft';
import type { Draft, DraftSummary } from '../../types/draft';
import { showToast } from '../../utils/toast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Each action reports its own failure to the user, and resolves to whether it succeeded. */
interface DraftActions {
  /** Deletes the stored draft if `draft` is blank. */
  saveDraft: (draft: Draft) => Promise<boolean>;
  deleteDraft: (id: string) => Promise<boolean>;
  /** Deletes the draft if the user confirms. */
  discardDraft: (id: string) => Promise<boolean>;
}

const SUMMARIES_QUERY_KEY = ['draftSummaries'];

export function useDraftSummaries(): UseQueryResult<DraftSummary[]> {
  const { database } = useSession();
  return useQuery({ queryKey: SUMMARIES_QUERY_KEY, queryFn: () => listDraftSummaries(database) });
}

/** Loads the draft once per mount, as the initial state of a screen that then edits it. */
export function useDraftSnapshot(id: string | undefined): UseQueryResult<Draft | null> {
  const { database } = useSession();
  const mountId = useId();
  return useQuery({
    queryKey: ['draftSnapshot', id, mountId],
    queryFn: () => (id === undefined ? null : loadDraft(database, id)),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useDraftActions(): DraftActions {
  const { database } = useSession();
  const { dialogs } = useServices();
  const queryClient = useQueryClient();

  async function completeWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
    } catch {
      showToast('Your draft couldn’t be updated. Free up some space on your phone.', {
        tone: 'error',
      });
      return false;
    }
    void queryClient.invalidateQueries({ queryKey: SUMMARIES_QUERY_KEY });
    return true;
  }

  return {
    saveDraft: (draft) =>
      completeWrite(
        isBlankDraft(draft) ? deleteDraft(database, draft.id) : saveDraft(database, draft)
      ),
    deleteDraft: (id) => completeWrite(deleteDraft(database, id)),
    async discardDraft(id) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Discard this recipe?',
        message: 'It isn’t in your cookbook yet, and can’t be brought back.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      });
      return isConfirmed && completeWrite(deleteDraft(database, id));
    },
  };
}
