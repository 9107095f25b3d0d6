import type { TeamDetail } from "@chalkline/core/schemas/teams";
import dayjs from "dayjs";

import { Section } from "@/components/stats/Section";
import { TeamGameList } from "@/components/team/TeamGameList";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToday } from "@/hooks/useClock";
import { groupInOrder } from "@/utils/groupInOrder";

/** A next game that is further down the schedule than this is repeated at the top. */
const VISIBLE_GAME_COUNT = 3;

export function ScheduleTab({ detail: { team, season, schedule } }: { detail: TeamDetail }) {
  const today = useToday();
  if (schedule.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No games scheduled"
        message={`${team.short} has no games on the ${season} schedule. Follow the team to catch the next one.`}
      />
    );
  }

  const nextGame =
    schedule.find(({ status }) => status === "live") ??
    schedule.find(({ status, date }) => status === "scheduled" && date >= today);
  const months = groupInOrder(schedule, ({ date }) => dayjs(date).format("MMMM"));
  return (
    <>
      {nextGame && schedule.indexOf(nextGame) >= VISIBLE_GAME_COUNT && (
        <Section title={nextGame.status === "live" ? "Live now" : "Up next"}>
          <TeamGameList games={[nextGame]} teamId={team.id} />
        </Section>
      )}
      {months.map(([month, games]) => (
        <Section key={month} title={month}>
          <TeamGameList games={games} teamId={team.id} />
        </Section>
      ))}
    </>
  );
}
