import type { Sport } from "@chalkline/core/games/sports";
import type { Site } from "@chalkline/core/schemas/tournament";

import { BracketList } from "@/components/bracket/BracketList";
import { BracketTree } from "@/components/bracket/BracketTree";
import { IconButton } from "@/components/ui/IconButton";
import { useTeams } from "@/hooks/useTeams";

interface SiteBracketProps {
  sport: Sport;
  season: number;
  site: Site;
  isList: boolean;
}

export function SiteBracket({ isList, ...props }: SiteBracketProps) {
  const { getTeam } = useTeams(props.sport, props.season);
  const BracketView = isList ? BracketList : BracketTree;
  return <BracketView key={props.site.id} {...props} getTeam={getTeam} />;
}

export function BracketViewButton({
  isList,
  onChange,
}: {
  isList: boolean;
  onChange: (isList: boolean) => void;
}) {
  return (
    <IconButton
      icon={isList ? "git-network-outline" : "list"}
      label={isList ? "Show as a tree" : "Show as a list"}
      onPress={() => onChange(!isList)}
    />
  );
}
