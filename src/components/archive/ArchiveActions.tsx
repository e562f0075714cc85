import type { ReactElement } from 'react';
import { useExportableRecipeCount } from '../../hooks/archive/useArchive';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { useHouseholdSummary } from '../../hooks/useSession';
import { formatCount } from '../../utils/formatCount';
import { Banner, Button } from '../ui';
import { ArchiveCard } from './ArchiveCard';
import { ArchiveLayout } from './ArchiveLayout';

interface ArchiveActionsProps {
  isExporting: boolean;
  isImporting: boolean;
  onExport: () => void;
  onImport: () => void;
}

export function ArchiveActions({
  isExporting,
  isImporting,
  onExport,
  onImport,
}: ArchiveActionsProps): ReactElement {
  const { isOffline, hasSynced } = useSyncStatus();
  const { data: storedCount } = useExportableRecipeCount();
  const recipeCount = hasSynced ? storedCount : undefined;
  const subject = useHouseholdSummary() ? 'Your recipes and your household’s' : 'Your recipes';

  return (
    <ArchiveLayout>
      <ArchiveCard
        icon="archive-outline"
        title="Keep a copy"
        message={`${subject}, with photos and transcripts, in one zip that you can import again on any account.`}
      >
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            message="You’re offline, so the zip gets only the photos that are already on this phone."
          />
        )}
        <Button
          label={formatExportLabel(recipeCount)}
          onPress={onExport}
          isLoading={isExporting}
          isDisabled={isImporting || recipeCount === 0}
        />
      </ArchiveCard>
      <ArchiveCard
        icon="download-outline"
        title="Bring recipes in"
        message="Add a zip or JSON file from Tellspoon, Mealie, Nextcloud Cookbook, Tandoor, RecipeSage or a recipe site to My cookbook. Recipes that you already have are skipped."
      >
        <Button
          label="Choose a file"
          variant="secondary"
          onPress={onImport}
          isLoading={isImporting}
          isDisabled={isExporting}
        />
      </ArchiveCard>
    </ArchiveLayout>
  );
}

function formatExportLabel(recipeCount: number | undefined): string {
  if (recipeCount === undefined) return 'Export recipes';
  return recipeCount === 0
    ? 'No recipes to export yet'
    : `Export ${formatCount(recipeCount, 'recipe')}`;
}
