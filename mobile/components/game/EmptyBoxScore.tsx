import { isSuspended } from "@chalkline/core/games/gameStatus";
import type { GameStatus } from "@chalkline/core/schemas/games";
import type { ComponentProps } from "react";

import { EmptyState } from "@/components/ui/EmptyState";

interface EmptyBoxScoreProps {
  status: GameStatus;
  statusNote: string | null;
}

function describeEmptyBox({
  status,
  statusNote,
}: EmptyBoxScoreProps): ComponentProps<typeof EmptyState> {
  switch (status) {
    case "scheduled":
      return {
        icon: "stats-chart-outline",
        title: "No box score yet",
        message: "It appears here after the first pitch.",
      };
    case "live":
      return {
        icon: "stats-chart-outline",
        title: "Score only",
        message: "The box score appears here as soon as one is reported.",
      };
    case "final":
      return {
        icon: "stats-chart-outline",
        title: "Score only",
        message: "No box score was reported.",
      };
    case "postponed":
      return {
        icon: "time-outline",
        title: isSuspended({ statusNote }) ? "Game suspended" : "Game postponed",
        // The note, which the header shows, may give the new date.
        message: statusNote
          ? "The box score appears here once one is reported."
          : "No new date has been set.",
      };
    case "cancelled":
      return {
        icon: "close-circle-outline",
        title: "Game cancelled",
        message: "This game won’t be played.",
      };
  }
}

export function EmptyBoxScore(props: EmptyBoxScoreProps) {
  return <EmptyState accent="slate" {...describeEmptyBox(props)} />;
}
