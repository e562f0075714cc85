import type { UseQueryResult } from '@tanstack/react-query';
import { exportCookbook } from '../../services/archive/exportCookbook';
import { importArchive } from '../../services/archive/importArchive';
import { countRecipes } from '../../services/database/archiveRepository';
import type { ExportResult, ImportResult } from '../../types/archive';
import { usePreferredLanguage } from '../dictation/usePreferredLanguage';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';
import { useArchiveOperation, type ArchiveOperation } from './useArchiveOperation';

export function useExportableRecipeCount(): UseQueryResult<number> {
  return useSyncedQuery(['exportableRecipeCount'], countRecipes);
}

export function useCookbookExport(): ArchiveOperation<ExportResult> {
  const session = useSession();
  const { archiveFiles } = useServices();
  return useArchiveOperation((reportProgress) =>
    exportCookbook(session, archiveFiles, reportProgress)
  );
}

/** Opens the file picker first. The result is null if the user closes it. */
export function useArchiveImport(): ArchiveOperation<ImportResult | null> {
  const session = useSession();
  const { archiveFiles } = useServices();
  const { preferredLanguage: defaultLanguage = 'en' } = usePreferredLanguage();

  return useArchiveOperation(async (reportProgress) => {
    const file = await archiveFiles.pickFile();
    if (file === null) return null;
    try {
      return await importArchive(file, { session, archiveFiles, defaultLanguage, reportProgress });
    } finally {
      file.close();
    }
  });
}
