import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { describeCountedFigures } from "@chalkline/core/stats/countedFigures";

import { EmptyBoxScore } from "@/components/game/EmptyBoxScore";
import { GameSummary } from "@/components/game/GameSummary";
import { ScoreCorrectionNotice } from "@/components/game/ScoreCorrectionNotice";
import { TeamBox } from "@/components/game/TeamBox";
import { GamePreview } from "@/components/preview/GamePreview";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import type { GameTeams } from "@/hooks/useGameTeams";

const PARTIAL_BOX_MESSAGE =
  "Partial box score. It stops before the game ended, so these are not the final figures.";

function BoxScore({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const { game, box, isBoxPartial } = detail;
  const countedFigures = describeCountedFigures(box);
  return (
    <>
      {isBoxPartial && <Notice tone="warning" message={PARTIAL_BOX_MESSAGE} />}
      {countedFigures !== null && (
        <Text variant="meta" color="secondary">
          {countedFigures}
        </Text>
      )}
      {(["away", "home"] as const).map((side) => (
        <TeamBox
          key={side}
          team={teams[side]}
          lines={box.filter((line) => line.side === side)}
          earnedRunsAllowed={game.lineScore?.[side].earnedRunsAllowed}
        />
      ))}
    </>
  );
}

export function BoxTab({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const isSplitLayout = useIsSplitLayout();
  const { game, box } = detail;
  if (game.status === "scheduled") return <GamePreview game={game} />;
  return (
    <>
      <ScoreCorrectionNotice detail={detail} />
      {!isSplitLayout && <GameSummary detail={detail} teams={teams} />}
      {box.length === 0 ? (
        <EmptyBoxScore status={game.status} statusNote={game.statusNote} />
      ) : (
        <BoxScore detail={detail} teams={teams} />
      )}
    </>
  );
}
