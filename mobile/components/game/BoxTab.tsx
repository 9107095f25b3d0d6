import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import { SIDES } from "@chalkline/core/plays/halfInnings";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { describeCountedFigures } from "@chalkline/core/stats/countedFigures";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { EmptyBoxScore } from "@/components/game/EmptyBoxScore";
import { LineScoreTable } from "@/components/game/LineScoreTable";
import { ScoreCorrectionNotice } from "@/components/game/ScoreCorrectionNotice";
import { BoxLineSheet } from "@/components/game/sheets";
import { TeamBox } from "@/components/game/TeamBox";
import { useIsSplitGame } from "@/components/game/useIsSplitGame";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { PressProps } from "@/components/ui/Touchable";
import type { GameTeams } from "@/hooks/useGameTeams";

const PARTIAL_BOX_MESSAGE =
  "Partial box score. It stops before the game ended, so these are not the final figures.";

interface LineKey {
  playerId: string;
  lineType: "bat" | "pitch";
}

function BoxScore({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const { game, box, isBoxPartial } = detail;
  const [openedLine, setOpenedLine] = useState<LineKey | null>(null);
  const countedFigures = describeCountedFigures(box);

  function getLineAction(playerId: string, lineType: LineKey["lineType"]): PressProps {
    const hasPlays = listPlateAppearances(detail.plays, playerId, lineType).length > 0;
    if (hasPlays) return { onPress: () => setOpenedLine({ playerId, lineType }) };
    return { link: buildLink("Player", { playerId }) };
  }

  return (
    <>
      {isBoxPartial && <Notice tone="warning" message={PARTIAL_BOX_MESSAGE} />}
      {countedFigures !== null && (
        <Text variant="meta" color="secondary">
          {countedFigures}
        </Text>
      )}
      {SIDES.map((side) => (
        <TeamBox
          key={side}
          team={teams[side]}
          lines={box.filter((line) => line.side === side)}
          earnedRunsAllowed={game.lineScore?.[side].earnedRunsAllowed}
          getLineAction={getLineAction}
        />
      ))}
      {openedLine && (
        <BoxLineSheet isOpen onClose={() => setOpenedLine(null)} detail={detail} {...openedLine} />
      )}
    </>
  );
}

export function BoxTab({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const { game, box } = detail;
  const isSplitLayout = useIsSplitGame(game);
  return (
    <>
      <ScoreCorrectionNotice detail={detail} />
      {!isSplitLayout && game.lineScore && (
        <LineScoreTable game={game} lineScore={game.lineScore} teams={teams} />
      )}
      {box.length === 0 ? (
        <EmptyBoxScore status={game.status} statusNote={game.statusNote} />
      ) : (
        <BoxScore detail={detail} teams={teams} />
      )}
    </>
  );
}
