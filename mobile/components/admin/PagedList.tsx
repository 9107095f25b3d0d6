import type { ComponentProps, ReactElement, ReactNode } from "react";

import { AdminCardList } from "@/components/admin/AdminCard";
import { LoadMoreButton } from "@/components/ui/LoadMoreButton";
import { QueryContent } from "@/components/ui/QueryContent";
import type { QueryState } from "@/slices/api";

interface PagedListProps<Page> {
  query: QueryState<{ pages: Page[] }> & ComponentProps<typeof LoadMoreButton>["query"];
  /** Returns the page's cards, each with a `key`. */
  renderPage: (page: Page) => ReactElement[];
  emptyState: ReactNode;
}

/** The cards of an infinite query, with its skeleton, error and empty states and "Show more". */
export function PagedList<Page>({ query, renderPage, emptyState }: PagedListProps<Page>) {
  return (
    <>
      <QueryContent query={query}>
        {({ pages }) => {
          const cards = pages.flatMap(renderPage);
          return cards.length === 0 ? emptyState : <AdminCardList>{cards}</AdminCardList>;
        }}
      </QueryContent>
      <LoadMoreButton query={query} />
    </>
  );
}
