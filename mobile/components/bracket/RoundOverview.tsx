import type { Game } from "@chalkline/core/schemas/games";
import type { Tournament } from "@chalkline/core/schemas/tournament";

import { GamesByDay } from "@/components/bracket/GamesByDay";
import { STAGE_NAMES } from "@/components/bracket/labels";
import { LiveNodes } from "@/components/bracket/LiveNodes";
import { SiteGrid } from "@/components/bracket/SiteGrid";
import { groupSites } from "@/components/bracket/siteGroups";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import type { GetTeam } from "@/hooks/useTeams";

interface RoundOverviewProps {
  tournament: Tournament;
  stage: "regional" | "super_regional";
  getTeam: GetTeam;
}

/** A round's sites, after those of followed teams and the live games. */
export function RoundOverview({ tournament, stage, ...gridProps }: RoundOverviewProps) {
  const followedIds = useFollowedIds("team");
  const { followed, others } = groupSites(tournament, stage, followedIds);
  const groups = [...followed, ...others];
  const isRegionalRound = stage === "regional";
  const isFollowedGame = (game: Game) =>
    followedIds.has(game.homeId) || followedIds.has(game.awayId);
  const unassignedGames = [...tournament.unassignedGames].sort(
    (first, second) => Number(isFollowedGame(second)) - Number(isFollowedGame(first)),
  );

  return (
    <>
      {followed.length > 0 && (
        <>
          <SectionHeader title="Your teams" />
          <SiteGrid {...gridProps} groups={followed} />
        </>
      )}
      <LiveNodes sites={groups.flatMap(({ sites }) => sites)} getTeam={gridProps.getTeam} />
      {others.length > 0 && (
        <>
          <SectionHeader title={STAGE_NAMES[stage]} />
          {isRegionalRound && others.some(({ superRegional }) => !superRegional) && (
            <Notice message="Which regionals’ winners meet shows once the super regionals are scheduled." />
          )}
          <SiteGrid {...gridProps} groups={others} />
        </>
      )}
      {isRegionalRound && unassignedGames.length > 0 && (
        <>
          <SectionHeader title="Openers" />
          <Notice message="Each of these games joins its regional once the second day is scheduled." />
          <GamesByDay games={unassignedGames} getTeam={gridProps.getTeam} />
        </>
      )}
    </>
  );
}
