import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { summarizeFinals } from "@chalkline/core/games/teamScore";
import { Fragment } from "react";

import { TeamGameList } from "@/components/team/TeamGameList";
import { Text } from "@/components/ui/Text";
import { groupInOrder } from "@/utils/groupInOrder";

/** The `meetings` of two teams by season, from the side of `team`. */
export function EarlierMeetings({ meetings, team }: { meetings: Game[]; team: Team }) {
  return groupInOrder(meetings, (game) => String(game.season)).map(([season, games]) => (
    <Fragment key={season}>
      <Text variant="smallLabel" color="secondary">
        {team.short} {formatRecord(summarizeFinals(games, team.id).record)} in {season}
      </Text>
      <TeamGameList games={games} teamId={team.id} />
    </Fragment>
  ));
}
