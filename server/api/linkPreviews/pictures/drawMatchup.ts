import { ICON_SIZE, type MatchupCard } from "../types";
import { createBox, type ImageSources } from "./elements";
import { drawTeamMark } from "./frame";

/** Two discs of this size touch on the icon's diagonal. */
const MARK_SIZE = 112;

export function drawMatchup({ teams }: MatchupCard, logos: ImageSources) {
  const [away, home] = teams;
  return createBox(
    { ...ICON_SIZE, fontWeight: 800 },
    createBox({ position: "absolute", top: 0, left: 0 }, drawTeamMark(away, logos, MARK_SIZE)),
    createBox({ position: "absolute", bottom: 0, right: 0 }, drawTeamMark(home, logos, MARK_SIZE)),
  );
}
