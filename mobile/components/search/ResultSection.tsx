import { getTeamSport } from "@chalkline/core/games/sports";
import type { ComponentProps } from "react";

import { buildProfileLink } from "@/app/screenLink";
import { FollowableRow } from "@/components/stats/FollowableRow";
import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { describeTeam } from "@/components/team/describeTeam";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { useAppDispatch } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { type SearchResult, searchResultOpened } from "@/slices/browsing";
import { joinDetails } from "@/utils/joinDetails";

function ResultRow({ result }: { result: SearchResult }) {
  const dispatch = useAppDispatch();
  const teamId = result.type === "team" ? result.id : result.teamId;
  const { getTeam, conferences } = useTeams(getTeamSport(teamId));
  const team = getTeam(teamId);
  const details =
    result.type === "team"
      ? describeTeam(team, conferences)
      : joinDetails(
          `${team.short} ${team.sport}`,
          result.number && `#${result.number}`,
          result.position,
        );

  return (
    <FollowableRow
      target={{ targetType: result.type, targetId: result.id, name: result.name }}
      mark={<TeamMark team={team} size={36} />}
      details={details}
      isVerified={result.type === "player" && result.verified}
      link={buildProfileLink(result)}
      onPress={() => dispatch(searchResultOpened(result))}
    />
  );
}

type ResultSectionProps = Omit<ComponentProps<typeof Section>, "children"> & {
  results: SearchResult[];
  note?: string;
};

export function ResultSection({ results, note, ...sectionProps }: ResultSectionProps) {
  if (results.length === 0) return null;
  return (
    <Section {...sectionProps}>
      {note !== undefined && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
      <RowCard>
        {results.map((result) => (
          <ResultRow key={`${result.type} ${result.id}`} result={result} />
        ))}
      </RowCard>
    </Section>
  );
}
