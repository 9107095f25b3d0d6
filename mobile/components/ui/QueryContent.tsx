import type { ReactNode } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { SkeletonRows } from "@/components/ui/Skeleton";
import type { QueryState } from "@/slices/api";
import { isNotFoundError } from "@/utils/apiError";

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh; without data, its skeleton, error or offline state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && !isNotFoundError(error)) return children(currentData);
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return skeleton;
}
