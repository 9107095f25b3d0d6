import type { Figure, ProfileCard } from "../types";
import { createBox, createText, type ImageSources } from "./elements";
import { buildTeamGradient, COLORS, drawFrame, drawTeamMark, NAVY_GRADIENT } from "./frame";

const MAX_LARGE_TITLE_LENGTH = 15;

function drawFigure({ label, value }: Figure) {
  return createBox(
    {
      flex: 1,
      flexDirection: "column",
      alignItems: "center",
      padding: "18px 0 22px",
      borderRadius: 28,
      backgroundColor: COLORS.fill,
    },
    createText({ fontSize: 60, letterSpacing: -2 }, value),
    createText({ fontSize: 26, fontWeight: 500 }, label),
  );
}

export function drawProfile(card: ProfileCard, logos: ImageSources) {
  const { caption, team, title, subtitle, figures } = card;
  const fontSize = title.length > MAX_LARGE_TITLE_LENGTH ? 70 : 92;
  return drawFrame(
    caption,
    `${buildTeamGradient(team, 135)}, ${NAVY_GRADIENT}`,
    createBox(
      { flexGrow: 1, alignItems: "center", gap: 44, marginBottom: 24 },
      drawTeamMark(team, logos, 220),
      createBox(
        { flex: 1, minWidth: 0, flexDirection: "column", gap: 10 },
        createText({ fontSize, lineHeight: 1.1, letterSpacing: -2.5 }, title, 2),
        createText({ fontSize: 38, fontWeight: 500 }, subtitle),
      ),
    ),
    createBox({ gap: 16, marginBottom: 8 }, ...figures.map(drawFigure)),
  );
}
