import type { GameCard, GameCardSide } from "../types";
import { createBox, createText, type ImageSources } from "./elements";
import { buildTeamGradient, COLORS, drawFrame, drawTeamMark, NAVY_GRADIENT } from "./frame";

const MAX_LARGE_NAME_LENGTH = 20;

function drawSide({ team, name, record, runs, hasLost }: GameCardSide, logos: ImageSources) {
  return createBox(
    {
      height: 176,
      alignItems: "center",
      gap: 28,
      marginBottom: 16,
      padding: "0 44px 0 24px",
      borderRadius: 32,
      backgroundColor: COLORS.fill,
      backgroundImage: buildTeamGradient(team, 90),
    },
    drawTeamMark(team, logos, 128),
    createBox(
      { flex: 1, minWidth: 0, flexDirection: "column" },
      createText(
        { fontSize: name.length > MAX_LARGE_NAME_LENGTH ? 48 : 64, letterSpacing: -1.5 },
        name,
      ),
      record !== null && createText({ fontSize: 30, fontWeight: 500 }, record),
    ),
    runs !== null && createText({ fontSize: 124, opacity: hasLost ? 0.55 : 1 }, String(runs)),
  );
}

export function drawGame(card: GameCard, logos: ImageSources) {
  const statusColors = card.isLive
    ? { backgroundColor: COLORS.live }
    : { backgroundColor: COLORS.text, color: COLORS.navy };
  return drawFrame(
    card.caption,
    NAVY_GRADIENT,
    drawSide(card.away, logos),
    drawSide(card.home, logos),
    createBox(
      { alignItems: "center", gap: 24, marginTop: "auto" },
      createBox(
        { ...statusColors, flexShrink: 0, padding: "10px 32px", borderRadius: 40 },
        createText({ fontSize: 38 }, card.status),
      ),
      createText({ flex: 1, fontSize: 32, fontWeight: 500, color: COLORS.secondary }, card.note),
    ),
  );
}
