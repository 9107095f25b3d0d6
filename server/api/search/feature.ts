import { searchQuerySchema, searchResultsSchema } from "@chalkline/core/schemas/search";

import type { Feature } from "../../platform/feature";
import { loadSearchResults } from "./queries";

export const searchFeature: Feature = {
  registerRoutes(routes, context) {
    // Not cached: queries rarely repeat, and would evict the scoreboards that do.
    routes.get(
      "/search",
      {
        schema: {
          summary: "Teams by any of their names, and players by name and school",
          tags: ["Search"],
          querystring: searchQuerySchema,
          response: { 200: searchResultsSchema },
        },
      },
      ({ query }) => loadSearchResults(context, query),
    );
  },
};
