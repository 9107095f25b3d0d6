import type { StoryCard } from "../types";
import { createBox, createText } from "./elements";
import { COLORS, drawFrame, drawLogo, NAVY_GRADIENT } from "./frame";

const MAX_LARGE_TITLE_LENGTH = 48;

/** Darkens the photo that lies under the drawing, most of all behind the text. */
const PHOTO_SCRIM = `linear-gradient(180deg, ${COLORS.navy}CC, ${COLORS.navy}4D 28%, ${COLORS.navy}B3 58%, ${COLORS.navy}F2)`;

export function drawStory({ caption, title, subtitle, heroUrl }: StoryCard) {
  const fontSize = title.length > MAX_LARGE_TITLE_LENGTH ? 58 : 80;
  return drawFrame(
    caption,
    heroUrl ? PHOTO_SCRIM : NAVY_GRADIENT,
    !heroUrl &&
      createBox({ position: "absolute", top: -20, right: -40, opacity: 0.14 }, drawLogo(560)),
    createBox(
      { flexDirection: "column", gap: 20, marginTop: "auto", marginBottom: 16 },
      createText({ fontSize, lineHeight: 1.12, letterSpacing: -2 }, title, 3),
      subtitle !== "" &&
        createText(
          { fontSize: 32, lineHeight: 1.35, fontWeight: 500, color: COLORS.secondary },
          subtitle,
          2,
        ),
    ),
  );
}
