import type { Page } from "@chalkline/core/schemas/editorial";

/** The `infiniteQueryOptions` of a list that the server pages by `offset`. */
export const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: Page) => lastPage.nextOffset,
};
