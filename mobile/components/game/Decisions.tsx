import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { HeaderSection } from "@/components/game/HeaderSection";
import { PlayerTile } from "@/components/game/PlayerTile";

const DECISIONS = [
  { decision: "W", caption: "Win", captionColor: "win" },
  { decision: "L", caption: "Loss", captionColor: "loss" },
  { decision: "S", caption: "Save", captionColor: "secondary" },
] as const;

export function Decisions({ box }: Pick<GameDetail, "box">) {
  const tiles = DECISIONS.flatMap(({ decision, ...captionProps }) => {
    const line = box.find((other) => other.type === "pitch" && other.decision === decision);
    if (!line) return [];
    return <PlayerTile key={decision} {...captionProps} name={line.name} line={line} />;
  });
  return tiles.length > 0 && <HeaderSection isRow>{tiles}</HeaderSection>;
}
