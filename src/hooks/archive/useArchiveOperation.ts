import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ArchiveProgress, ProgressReporter } from '../../types/archive';

export interface ArchiveOperation<Result> {
  start: () => void;
  /** Cancels the operation if it is running, and clears its result or error. */
  reset: () => void;
  isPending: boolean;
  /** Null unless the operation is running and has reported progress. */
  progress: ArchiveProgress | null;
  result: Result | undefined;
  error: Error | null;
}

const RENDER_INTERVAL_MS = 100;

/** Runs an export or import with progress. Unmounting cancels it. */
export function useArchiveOperation<Result>(
  runOperation: (reportProgress: ProgressReporter) => Promise<Result>
): ArchiveOperation<Result> {
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);
  const mutation = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      runOperation(createProgressReporter(signal, setProgress)),
  });
  const controller = mutation.variables;
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    start() {
      setProgress(null);
      mutation.mutate(new AbortController());
    },
    reset() {
      controller?.abort();
      mutation.reset();
    },
    isPending: mutation.isPending,
    progress: mutation.isPending ? progress : null,
    result: mutation.data,
    error: mutation.error,
  };
}

function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: ArchiveProgress) => void
): ProgressReporter {
  let lastRenderTime = 0;

  return async (progress) => {
    if (!signal.aborted && Date.now() - lastRenderTime >= RENDER_INTERVAL_MS) {
      onProgress(progress);
      // Parsing and file access are synchronous, so only a timer lets rendering and touches run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastRenderTime = Date.now();
    }
    if (signal.aborted) {
      throw new Error('The operation was cancelled.');
    }
  };
}
