import { ErrorState } from './empty-state';
import { ListSkeleton } from './skeleton';

interface QueryFallbackProps {
  error: unknown;
  onRetry: () => void;
  rowCount?: number;
}

/** Shown while a query has no data: a skeleton, or the error once it has failed. */
export function QueryFallback({ error, onRetry, rowCount }: QueryFallbackProps) {
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <ListSkeleton rowCount={rowCount} />
  );
}
