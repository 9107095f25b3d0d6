import { createNotFoundError } from "../../platform/http/errors";
import type { LinkPreview } from "./types";

/** The public screens whose previews never change. `path` follows /app/. */
export const SECTIONS = [
  {
    id: "scores",
    path: "",
    title: "Live college baseball and softball scores",
    description: "Scores, rankings and stats for every Division I team.",
  },
  {
    id: "rankings",
    path: "rankings",
    title: "Rankings",
    description: "The Top 25 and our Power Index for Division I baseball and softball.",
  },
  {
    id: "standings",
    path: "standings",
    title: "Standings",
    description: "Every Division I conference race, with head-to-head results.",
  },
  {
    id: "leaders",
    path: "leaders",
    title: "Leaders",
    description: "The top hitters and pitchers in Division I and in each conference.",
  },
  {
    id: "rpi",
    path: "rpi",
    title: "RPI",
    description: "Every team’s RPI and tournament résumé, updated after each final.",
  },
  {
    id: "bracket",
    path: "bracket",
    title: "NCAA tournament",
    description: "Regionals, super regionals and the World Series, game by game.",
  },
  {
    id: "news",
    path: "news",
    title: "News",
    description: "Stories from around college baseball and softball.",
  },
];

export function getSectionPreview(sectionId: string): LinkPreview {
  const section = SECTIONS.find(({ id }) => id === sectionId);
  if (!section) throw createNotFoundError("page");
  const { title, description } = section;
  return {
    title,
    description,
    card: { kind: "story", caption: "Division I", title, subtitle: description, heroUrl: null },
  };
}
