import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  /** The placeholder while loading, in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state or the data of a query. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}
