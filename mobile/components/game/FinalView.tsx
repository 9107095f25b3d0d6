import { findTurningPoints } from "@chalkline/core/forecast/turningPoints";
import { formatOrdinal } from "@chalkline/core/format/innings";
import { getWinningSide } from "@chalkline/core/games/gameStatus";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { Decisions } from "@/components/game/Decisions";
import { HeaderSection } from "@/components/game/HeaderSection";
import { formatPlayScore, formatSwing } from "@/components/game/plays/playLabels";
import { PlayRow } from "@/components/game/plays/PlayRow";
import type { GameTeams } from "@/hooks/useGameTeams";

/** The decisions of a final, and the play that did most to win it. */
export function FinalView({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const winner = getWinningSide(detail.game);
  const turningPoint = findTurningPoints(detail.pregameHomeWinProbability, detail.plays).find(
    ({ side }) => side === winner,
  );
  return (
    <>
      <Decisions box={detail.box} />
      {turningPoint && (
        <HeaderSection>
          <PlayRow
            play={turningPoint.play}
            caption={`Turning point · ${formatOrdinal(turningPoint.play.inning)} inning`}
            scoreLabel={formatPlayScore(turningPoint.play, teams)}
            swingLabel={formatSwing(turningPoint, teams)}
          />
        </HeaderSection>
      )}
    </>
  );
}
