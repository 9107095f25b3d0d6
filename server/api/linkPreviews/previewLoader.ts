import type { FastifyRequest } from "fastify";

import { getTeamSport, SPORTS } from "@chalkline/core/games/sports";

import { listSeasonTopics } from "../../catalog/seasons/seasons";
import { listStatsTopics } from "../../derived/stats/queries";
import { ResponseCache } from "../../platform/cache/responseCache";
import type { DataContext } from "../../platform/context";
import type { Topic } from "../../platform/database/topics";
import { loadArticlePreview } from "./articlePreview";
import { loadGamePreview } from "./gamePreview";
import { loadPlayerPreview } from "./playerPreview";
import { getSectionPreview } from "./sections";
import { loadTeamPreview } from "./teamPreview";
import type { LinkPreview } from "./types";

/** Each kind's pages are at /app/<kind>/<id>. */
export const STORED_KINDS = ["games", "teams", "players", "news"] as const;
type StoredKind = (typeof STORED_KINDS)[number];

export interface PreviewTarget {
  kind: StoredKind | "sections";
  id: string;
  season?: number;
}

interface PreviewSource {
  listTopics: (id: string) => Topic[];
  load: (context: DataContext, id: string, season?: number) => Promise<LinkPreview>;
}

const SOURCES: Record<StoredKind, PreviewSource> = {
  games: {
    listTopics: (id) => [`game:${id}`, ...SPORTS.flatMap(listSeasonTopics)],
    load: loadGamePreview,
  },
  teams: { listTopics: (id) => listSeasonTopics(getTeamSport(id)), load: loadTeamPreview },
  players: {
    listTopics: (id) => [`player:${id}`, ...SPORTS.flatMap(listStatsTopics)],
    load: loadPlayerPreview,
  },
  news: { listTopics: () => ["news"], load: loadArticlePreview },
};

/** `target` must follow from the validated parameters of `request`, which are the cache key. */
export type PreviewLoader = (
  request: FastifyRequest,
  target: PreviewTarget,
) => Promise<LinkPreview>;

export function createPreviewLoader(context: DataContext): PreviewLoader {
  // The server's own cache would send these entries ahead of the router, in place of the page.
  const cache = new ResponseCache(context.changes);

  return async (request, { kind, id, season }) => {
    if (kind === "sections") return getSectionPreview(id);
    const { listTopics, load } = SOURCES[kind];
    const { json } = await cache.getResponse(request, {
      topics: listTopics(id),
      load: () => load(context, id, season),
    });
    return JSON.parse(json.toString()) as LinkPreview;
  };
}
