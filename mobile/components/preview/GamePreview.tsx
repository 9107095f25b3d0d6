import type { Game } from "@chalkline/core/schemas/games";

import { EarlierMeetings } from "@/components/preview/EarlierMeetings";
import { Outlook } from "@/components/preview/Outlook";
import { SideLeaders } from "@/components/preview/SideLeaders";
import { TeamComparison } from "@/components/preview/TeamComparison";
import { Section } from "@/components/stats/Section";
import { QueryContent } from "@/components/ui/QueryContent";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { useGameTeams } from "@/hooks/useGameTeams";
import { usePolling } from "@/hooks/usePolling";
import { useGetPreviewQuery } from "@/slices/previews";

/** What a game shows before its first pitch. A section with nothing to say is left out. */
export function GamePreview({ game }: { game: Game }) {
  const query = useGetPreviewQuery(game.id);
  const teams = useGameTeams(game);
  usePolling(query);

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(preview) => (
        <>
          <Outlook game={game} teams={teams} preview={preview} />
          {preview.away.recentGames.length + preview.home.recentGames.length > 0 && (
            <Section title="How they compare">
              <TeamComparison teams={teams} preview={preview} />
            </Section>
          )}
          {preview.away.leaders.length + preview.home.leaders.length > 0 && (
            <Section title="Team leaders">
              <SideLeaders teams={teams} preview={preview} />
            </Section>
          )}
          {preview.meetings.length > 0 && (
            <Section title="Earlier meetings">
              <EarlierMeetings meetings={preview.meetings} team={teams.home} />
            </Section>
          )}
        </>
      )}
    </QueryContent>
  );
}
