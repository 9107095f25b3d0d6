import type { Game } from "@chalkline/core/schemas/games";

import { EarlierMeetings } from "@/components/preview/EarlierMeetings";
import { TeamComparison } from "@/components/preview/TeamComparison";
import { WinProbability } from "@/components/preview/WinProbability";
import { Section } from "@/components/stats/Section";
import { QueryContent } from "@/components/ui/QueryContent";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { usePolling } from "@/hooks/usePolling";
import { useTeams } from "@/hooks/useTeams";
import { useGetGamePreviewQuery } from "@/slices/teams";

/** What a scheduled game shows in place of a box score. */
export function GamePreview({ game }: { game: Game }) {
  const query = useGetGamePreviewQuery(game.id);
  const { getTeam } = useTeams(game.sport, game.season);
  const awayTeam = getTeam(game.awayId);
  const homeTeam = getTeam(game.homeId);
  usePolling(query);

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {({ away, home, homeWinProbability, meetings }) => (
        <>
          {homeWinProbability !== null && (
            <Section title="Chance of winning">
              <WinProbability
                away={awayTeam}
                home={homeTeam}
                homeWinProbability={homeWinProbability}
                isNeutral={game.neutral}
              />
            </Section>
          )}
          <Section title="How they compare">
            <TeamComparison away={{ ...away, team: awayTeam }} home={{ ...home, team: homeTeam }} />
          </Section>
          <Section title="Earlier meetings">
            <EarlierMeetings meetings={meetings} team={homeTeam} />
          </Section>
        </>
      )}
    </QueryContent>
  );
}
