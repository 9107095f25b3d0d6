import type { ComponentProps, ReactElement, ReactNode } from "react";

import { AdminCardList } from "@/components/admin/AdminCard";
import { ShiftGuard } from "@/components/admin/ShiftGuard";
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
          if (cards.length === 0) return emptyState;
          return (
            <ShiftGuard itemKeys={cards.map((card) => card.key)}>
              <AdminCardList>{cards}</AdminCardList>
            </ShiftGuard>
          );
        }}
      </QueryContent>
      <LoadMoreButton query={query} />
    </>
  );
}
