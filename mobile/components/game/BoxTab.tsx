import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { GameSummary } from "@/components/game/GameSummary";
import { TeamBox } from "@/components/game/TeamBox";
import { GamePreview } from "@/components/preview/GamePreview";
import { EmptyState } from "@/components/ui/EmptyState";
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

export function BoxTab({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const isSplitLayout = useIsSplitLayout();
  const { game, box } = detail;
  if (game.status === "scheduled") return <GamePreview game={game} />;
  return (
    <>
      {!isSplitLayout && <GameSummary detail={detail} teams={teams} />}
      {box.length === 0 ? (
        <EmptyState accent="slate" {...EMPTY_BOX_STATES[game.status]} />
      ) : (
        <>
          <TeamBox team={teams.away} lines={box.filter((line) => line.side === "away")} />
          <TeamBox team={teams.home} lines={box.filter((line) => line.side === "home")} />
        </>
      )}
    </>
  );
}
