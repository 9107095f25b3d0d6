import { getTeamSport } from "@chalkline/core/games/sports";
import { listBestWins, listWorstLosses } from "@chalkline/core/rankings/notableGames";
import type { Resume } from "@chalkline/core/schemas/rpi";

import type { ScreenProps } from "@/app/routes";
import { buildLink } from "@/app/screenLink";
import { ProjectionCard } from "@/components/rpi/ProjectionCard";
import { QuadrantGames } from "@/components/rpi/QuadrantGames";
import { ResumeGameList } from "@/components/rpi/ResumeGameList";
import { ResumeHeader } from "@/components/rpi/ResumeHeader";
import { RpiHelpButton } from "@/components/rpi/RpiHelpButton";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { Section } from "@/components/stats/Section";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useTeams } from "@/hooks/useTeams";
import { useGetResumeQuery } from "@/slices/rpi";

export function ResumeScreen({ route: { params } }: ScreenProps<"Resume">) {
  const sport = getTeamSport(params.teamId);
  const query = useGetResumeQuery({ teamId: params.teamId, season: params.season });
  const { getTeam } = useTeams(sport, params.season);
  const team = getTeam(params.teamId);
  const nextGame = query.currentData?.projection?.game;
  useDerivedPolling(query, nextGame && [nextGame]);

  function renderResume({ rating, games, projection, ...dates }: Resume) {
    if (!rating) {
      const rpiLink = buildLink("Rpi", { sport, season: dates.season });
      return (
        <EmptyState
          icon="analytics-outline"
          accent="violet"
          title="No résumé yet"
          message={`The RPI counts games between Division I teams, and ${team.short} has none in ${dates.season}.`}
          action={{ label: "See the RPI", link: rpiLink }}
        />
      );
    }

    const sidebar = (
      <>
        <ResumeHeader team={team} rating={rating} dates={dates} />
        {projection && <ProjectionCard rating={rating} projection={projection} getTeam={getTeam} />}
        <Section title="Best wins">
          <ResumeGameList games={listBestWins(games)} getTeam={getTeam} emptyMessage="No wins." />
        </Section>
        <Section title="Worst losses">
          <ResumeGameList
            games={listWorstLosses(games)}
            getTeam={getTeam}
            emptyMessage="Unbeaten."
          />
        </Section>
      </>
    );
    return (
      <SplitLayout sidebar={sidebar}>
        <QuadrantGames sport={sport} rating={rating} games={games} getTeam={getTeam} />
      </SplitLayout>
    );
  }

  return (
    <Screen
      title={`${team.short} résumé`}
      width="wide"
      query={query}
      headerRight={<RpiHelpButton sport={sport} />}
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {renderResume}
      </QueryContent>
    </Screen>
  );
}
