import { Button } from "@/components/ui/Button";

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function LoadMoreButton({ query }: { query: PagedQuery }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="secondary"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
