import { formatUpdateTime } from "@chalkline/core/format/dates";
import type { FeedHealth } from "@chalkline/core/schemas/corrections";

import { buildLink } from "@/app/screenLink";
import { AdminCardList } from "@/components/admin/AdminCard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { AdminGameCard } from "@/components/corrections/AdminGameCard";
import { FeedSummary } from "@/components/corrections/FeedSummary";
import { ReadHealthTable } from "@/components/corrections/ReadHealthTable";
import { SourceCard } from "@/components/corrections/SourceCard";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { usePolling } from "@/hooks/usePolling";
import { useGetFeedHealthQuery } from "@/slices/corrections";

const STATE_ORDER = ["failing", "active", "idle", "off"];

function HealthReport({ health }: { health: FeedHealth }) {
  const { reads, silentGames, overdueGames } = health;
  const sources = STATE_ORDER.flatMap((state) =>
    health.sources.filter((source) => source.state === state),
  );
  const now = Date.parse(health.checkedAt);
  return (
    <>
      <FeedSummary health={health} />
      <SectionHeader title="Gone silent" />
      <AdminCardList>
        {silentGames.length === 0 && (
          <Notice tone="success" message="No live game has gone 10 minutes without news." />
        )}
        {silentGames.map((game) => (
          <AdminGameCard
            key={game.id}
            game={game}
            note={`Last news ${formatUpdateTime(game.updatedAt, now)}`}
          />
        ))}
      </AdminCardList>
      <SectionHeader
        title="Sources"
        action={{ label: "Feed keys", link: buildLink("AdminFeedKeys") }}
      />
      <AdminCardList>
        {!health.isNationalFeedEnabled && (
          <Notice message="The national feed is off, so only games sent to this server appear. Its operator turns it on with NCAA_API_URL." />
        )}
        {sources.map((source) => (
          <SourceCard key={`${source.kind} ${source.name}`} source={source} now={now}>
            {source.kind === "pulled" && source.state !== "off" && (
              <ReadHealthTable reads={reads} now={now} />
            )}
          </SourceCard>
        ))}
      </AdminCardList>
      {overdueGames.length > 0 && <SectionHeader title="Should have started" />}
      <AdminCardList>
        {overdueGames.map((game) => (
          <AdminGameCard key={game.id} game={game} />
        ))}
      </AdminCardList>
    </>
  );
}

function FeedsContent() {
  const query = useGetFeedHealthQuery();
  usePolling(query, query.currentData?.silentGames);
  return (
    <Screen
      title="Feed health"
      query={query}
      headerRight={
        <IconButton
          icon="refresh"
          label="Refresh"
          disabled={query.isFetching}
          onPress={() => void query.refetch()}
        />
      }
    >
      <QueryContent query={query}>{(health) => <HealthReport health={health} />}</QueryContent>
    </Screen>
  );
}

export const AdminFeedsScreen = withAdminGate(FeedsContent);
