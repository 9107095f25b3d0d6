import { getTeamSport } from "@chalkline/core/games/sports";
import type { GameLogEntry, SeasonStats } from "@chalkline/core/schemas/players";
import type { Splits } from "@chalkline/core/schemas/playerStats";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import { listLoggedFinals } from "@chalkline/core/stats/recentForm";
import type { ReactNode } from "react";

import { RecentForm } from "@/components/player/RecentForm";
import { SeasonHighs } from "@/components/player/SeasonHighs";
import { SplitsTable } from "@/components/player/SplitsTable";

interface SeasonDetailsProps {
  lines: SeasonStats;
  gameLog: GameLogEntry[];
  splits: Splits | undefined;
  category: StatCategory;
  /** The season's full line. */
  children: ReactNode;
}

/** Recent form above `children`, and splits and season highs below them. */
export function SeasonDetails({
  lines: { season, teamId },
  gameLog,
  splits,
  category,
  children,
}: SeasonDetailsProps) {
  if (category === "fielding") return children;
  const sport = getTeamSport(teamId);
  const finals = listLoggedFinals(gameLog, category).filter(
    (entry) => entry.season === season && entry.teamId === teamId,
  );
  const recentLine = splits?.[category].find(({ split }) => split === "lastTen")?.line;
  return (
    <>
      {finals.length > 0 && (
        <RecentForm finals={finals} recentLine={recentLine} category={category} />
      )}
      {children}
      {splits && <SplitsTable splits={splits} sport={sport} category={category} />}
      <SeasonHighs finals={finals} sport={sport} category={category} />
    </>
  );
}
