import { searchQuerySchema, searchResultsSchema } from "@chalkline/core/schemas/search";

import type { Feature } from "../../platform/feature";
import { loadSearchResults } from "./queries";

export const searchFeature: Feature = {
  registerRoutes(routes, { database }) {
    // Not cached: queries rarely repeat, and would evict the scoreboards that do.
    routes.get(
      "/search",
      {
        schema: {
          summary: "Teams and players by name, whatever the case and accents",
          tags: ["Search"],
          querystring: searchQuerySchema,
          response: { 200: searchResultsSchema },
        },
      },
      ({ query }) => loadSearchResults(database, query),
    );
  },
};
