import { getPrimaryCategory, type StatCategory } from "@chalkline/core/stats/playerRole";
import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { getTeamSport } from "@chalkline/core/games/sports";

import { ClaimButton } from "@/components/claims/ClaimButton";
import { CareerTable } from "@/components/player/CareerTable";
import { GameLog } from "@/components/player/GameLog";
import { PlayerHeader } from "@/components/player/PlayerHeader";
import { SeasonLine } from "@/components/player/SeasonLine";
import { listHeadlineStats } from "@/components/player/seasonLines";
import { Section } from "@/components/stats/Section";
import { EmptyState } from "@/components/ui/EmptyState";
import { Segments } from "@/components/ui/Segments";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

const CATEGORIES = [
  { value: "batting", label: "Batting" },
  { value: "pitching", label: "Pitching" },
  { value: "fielding", label: "Fielding" },
] as const;

interface PlayerProfileProps extends PlayerDetail {
  /** Undefined for a player without games. */
  season: number | undefined;
  /** A `StatCategory`. Any other value selects the player's primary category. */
  tab: string | undefined;
  onSelectTab: (tab: StatCategory) => void;
}

export function PlayerProfile({
  player,
  seasons,
  gameLog,
  season,
  tab,
  onSelectTab,
}: PlayerProfileProps) {
  const { getTeam } = useTeams(getTeamSport(player.teamId));

  const headlineStats = seasons.find((stats) => stats.season === season);
  const primaryCategory = getPrimaryCategory(player.position, headlineStats);
  const category = CATEGORIES.find(({ value }) => value === tab)?.value ?? primaryCategory;
  const careerLines = seasons.filter((stats) => stats[category].G > 0);
  // A player who transferred during the season has a line for each team.
  const seasonLines = careerLines.filter((stats) => stats.season === season);

  const sidebar = (
    <>
      <PlayerHeader
        player={player}
        stats={
          headlineStats?.[primaryCategory].G
            ? listHeadlineStats(headlineStats, primaryCategory)
            : []
        }
      />
      <ClaimButton player={player} />
      <Segments label="Statistics" options={CATEGORIES} value={category} onChange={onSelectTab} />
      {seasonLines.map((stats) => (
        <Section
          key={stats.teamId}
          title={joinDetails(
            `${season} season`,
            seasonLines.length > 1 && getTeam(stats.teamId).short,
          )}
        >
          <SeasonLine stats={stats} category={category} />
        </Section>
      ))}
    </>
  );
  return (
    <SplitLayout sidebar={sidebar}>
      {seasonLines.length === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title={`No ${category} stats`}
          message={`No final box score ${season ? `of ${season}` : "so far"} has a ${category} line for ${player.name}.`}
        />
      )}
      {careerLines.length > 1 && (
        <Section title="Career">
          <CareerTable seasons={careerLines} category={category} getTeam={getTeam} />
        </Section>
      )}
      <GameLog entries={gameLog} season={season} category={category} getTeam={getTeam} />
    </SplitLayout>
  );
}
