import type { ReactElement } from 'react';
import { ArchiveActions } from '../../src/components/archive/ArchiveActions';
import { ExportReport } from '../../src/components/archive/ExportReport';
import { ImportReport } from '../../src/components/archive/ImportReport';
import { OperationFailure } from '../../src/components/archive/OperationFailure';
import { OperationProgress } from '../../src/components/archive/OperationProgress';
import { useArchiveImport, useCookbookExport } from '../../src/hooks/useArchive';

export default function ArchiveScreen(): ReactElement {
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
  if (importer.result) {
    return <ImportReport result={importer.result} onClose={importer.reset} />;
  }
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
