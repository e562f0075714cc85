import type { ReactElement } from 'react';
import { useArchiveImport, useCookbookExport } from '../../hooks/archive/useArchive';
import { ArchiveActions } from './ArchiveActions';
import { ExportReport } from './ExportReport';
import { ImportReport } from './ImportReport';
import { OperationFailure } from './OperationFailure';
import { OperationProgress } from './OperationProgress';

export function ArchiveScreen(): ReactElement {
  const exporter = useCookbookExport();
  const importer = useArchiveImport();

  if (exporter.progress) {
    return <OperationProgress progress={exporter.progress} onCancel={exporter.reset} />;
  }
  if (exporter.result) {
    return (
      <ExportReport result={exporter.result} onRetry={exporter.start} onClose={exporter.reset} />
    );
  }
  if (exporter.error) {
    return (
      <OperationFailure
        title="Nothing was exported"
        error={exporter.error}
        retryLabel="Try again"
        onRetry={exporter.start}
        onClose={exporter.reset}
      />
    );
  }

  if (importer.progress) {
    return <OperationProgress progress={importer.progress} onCancel={importer.reset} />;
  }
  if (importer.result) return <ImportReport result={importer.result} onClose={importer.reset} />;
  if (importer.error) {
    return (
      <OperationFailure
        title="Nothing was imported"
        error={importer.error}
        retryLabel="Choose a file"
        onRetry={importer.start}
        onClose={importer.reset}
      />
    );
  }

  return (
    <ArchiveActions
      isExporting={exporter.isPending}
      isImporting={importer.isPending}
      onExport={exporter.start}
      onImport={importer.start}
    />
  );
}
