import { useState, type ReactElement } from 'react';
import { useDismissNotice, useNotices } from '../../hooks/sync/useSync';
import { showOutcomeToast } from '../../hooks/ui/showOutcomeToast';
import { getReasonMessage } from '../../services/api/errorMessages';
import type { Notice } from '../../types/sync';
import { Banner } from '../ui';
import { SupersededVersionSheet } from './SupersededVersionSheet';

/** Shows one notice at a time, newest first. */
export function NextNoticeBanner(): ReactElement | null {
  const { data: [notice] = [] } = useNotices();
  return notice ? <NoticeBanner key={notice.id} notice={notice} /> : null;
}

export function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const dismissMutation = useDismissNotice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRestorable = notice.kind === 'changedElsewhere';
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => showOutcomeToast(dismissMutation.mutateAsync(notice.id)),
  };
  const viewAction = { label: 'View other version', onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Banner
        tone="warning"
        icon="sync-outline"
        title={notice.kind === 'rolledBack' ? 'A change was undone' : 'Changed elsewhere'}
        message={getNoticeMessage(notice)}
        actions={isRestorable ? [dismissAction, viewAction] : [dismissAction]}
      />
      {isRestorable && (
        <SupersededVersionSheet
          notice={notice}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function getNoticeMessage(notice: Notice): string {
  switch (notice.kind) {
    case 'changedElsewhere':
      return `“${notice.recipe.title}” was also changed on another device. The latest change was kept.`;
    case 'deletionOverridden':
      return `“${notice.title}” was edited on another device after you deleted it, so it’s back.`;
    case 'deletedElsewhere':
      return `“${notice.title}” was deleted on another device. Your later edit brought it back.`;
    case 'rolledBack':
      return `${notice.description} ${getReasonMessage(notice.reason)}`;
  }
}
