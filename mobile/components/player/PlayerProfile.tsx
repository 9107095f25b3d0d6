import { getPrimaryCategory, hasPlayed, type StatCategory } from "@chalkline/core/stats/playerRole";
import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { getTeamSport } from "@chalkline/core/games/sports";

import { buildLink } from "@/app/screenLink";
import { ClaimButton } from "@/components/claims/ClaimButton";
import { CareerTable } from "@/components/player/CareerTable";
import { GameLog } from "@/components/player/GameLog";
import { PlayerCard } from "@/components/player/PlayerCard";
import { SeasonDetails } from "@/components/player/SeasonDetails";
import { SeasonLine } from "@/components/player/SeasonLine";
import { listHeadlineStats } from "@/components/player/seasonLines";
import { SeasonRanks } from "@/components/player/SeasonRanks";
import type { PlayerSeason } from "@/components/player/usePlayerSeason";
import { CATEGORY_OPTIONS, parseCategory } from "@/components/stats/categories";
import { Section } from "@/components/stats/Section";
import { EmptyState } from "@/components/ui/EmptyState";
import { Segments } from "@/components/ui/Segments";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

interface PlayerProfileProps {
  detail: PlayerDetail;
  playerSeason: PlayerSeason;
  /** A `StatCategory`. Any other value selects the player's primary category. */
  tab: string | undefined;
  onSelectTab: (tab: StatCategory) => void;
}

export function PlayerProfile({ detail, playerSeason, tab, onSelectTab }: PlayerProfileProps) {
  const { player, seasons, gameLog } = detail;
  const { season, mainLine, statsQuery } = playerSeason;
  const sport = getTeamSport(player.teamId);
  const { getTeam } = useTeams(sport);

  const primaryCategory = getPrimaryCategory(player.position, mainLine);
  const category = parseCategory(tab) ?? primaryCategory;
  const careerLines = seasons.filter((stats) => hasPlayed(stats, category));
  const hasOnlyZeros = careerLines.length === 0 && seasons.some((stats) => stats[category].G > 0);
  // A player who transferred during the season has a line for each team.
  const seasonLines = careerLines.filter((stats) => stats.season === season);
  const hasSeasonLine = mainLine !== undefined && seasonLines.length > 0;

  const sidebar = (
    <>
      <PlayerCard
        detail={detail}
        headlineStats={listHeadlineStats(
          mainLine,
          primaryCategory,
          statsQuery.currentData?.coverage,
        )}
        compareLink={buildLink("Compare", { playerId: player.id, season, tab: category })}
      />
      <ClaimButton player={player} />
      <Segments
        label="Statistics"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={onSelectTab}
      />
      {hasSeasonLine && <SeasonRanks query={statsQuery} lines={mainLine} category={category} />}
    </>
  );
  return (
    <SplitLayout sidebar={sidebar}>
      {hasSeasonLine ? (
        <SeasonDetails
          lines={mainLine}
          gameLog={gameLog}
          splits={statsQuery.currentData?.splits}
          category={category}
        >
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
        </SeasonDetails>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={`No ${category} stats`}
          message={`No final box score ${season ? `of ${season}` : "so far"} shows ${player.name} ${category}.`}
        />
      )}
      {careerLines.length > 1 && (
        <Section title="Career">
          <CareerTable seasons={careerLines} sport={sport} category={category} />
        </Section>
      )}
      {!hasOnlyZeros && (
        <GameLog entries={gameLog} season={season} category={category} getTeam={getTeam} />
      )}
    </SplitLayout>
  );
}
