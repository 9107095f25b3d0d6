import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { describeCountedFigures } from "@chalkline/core/stats/countedFigures";

import { GameSummary } from "@/components/game/GameSummary";
import { ScoreCorrectionNotice } from "@/components/game/ScoreCorrectionNotice";
import { TeamBox } from "@/components/game/TeamBox";
import { GamePreview } from "@/components/preview/GamePreview";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import type { GameTeams } from "@/hooks/useGameTeams";

const EMPTY_BOX_STATES = {
  live: {
    icon: "stats-chart-outline",
    title: "Score only",
    message: "The box score appears here as soon as one is reported.",
  },
  final: {
    icon: "stats-chart-outline",
    title: "Score only",
    message: "No box score was reported.",
  },
  postponed: {
    icon: "time-outline",
    title: "Game postponed",
    message: "No new date has been set.",
  },
  cancelled: {
    icon: "close-circle-outline",
    title: "Game cancelled",
    message: "This game won’t be played.",
  },
} as const;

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
        <EmptyState accent="slate" {...EMPTY_BOX_STATES[game.status]} />
      ) : (
        <BoxScore detail={detail} teams={teams} />
      )}
    </>
  );
}
