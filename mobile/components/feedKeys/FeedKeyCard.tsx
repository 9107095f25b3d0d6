import { formatLongDate } from "@chalkline/core/format/dates";
import { getTeamSport } from "@chalkline/core/games/sports";
import type { FeedKey } from "@chalkline/core/schemas/feedKeys";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { IconTile } from "@/components/ui/IconTile";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useTeams } from "@/hooks/useTeams";
import { useRevokeFeedKeyMutation, useVoidFeedKeyMutation } from "@/slices/feedKeys";
import { formatQuantity } from "@/utils/formatQuantity";
import { joinDetails } from "@/utils/joinDetails";

function describeVoid({ revokedAt, gameCount, exclusiveGameCount }: FeedKey): string {
  const sharedGameCount = gameCount - exclusiveGameCount;
  const sentences = [
    `This voids ${formatQuantity(exclusiveGameCount, "game")} that no other source reported, and takes the players that only this key listed off their rosters.`,
    sharedGameCount > 0 &&
      `It keeps ${formatQuantity(sharedGameCount, "game")} that other sources reported too, and returns to their version where it can.`,
    "Voided games can be restored one at a time, under Games.",
    revokedAt === null && "The key is revoked too.",
  ];
  return sentences.filter(Boolean).join(" ");
}

export function FeedKeyCard({ feedKey }: { feedKey: FeedKey }) {
  const { id, name, teamId, createdAt, revokedAt, gameCount, exclusiveGameCount } = feedKey;
  const showToast = useToast();
  const { getTeam } = useTeams(getTeamSport(teamId ?? ""));
  const team = teamId === null ? null : getTeam(teamId);
  const [revokeKey, revocation] = useRevokeFeedKeyMutation();
  const [voidKey, voiding] = useVoidFeedKeyMutation();

  async function confirmRevoke() {
    const { error } = await revokeKey(id);
    if (!error) showToast({ message: "Key revoked" });
  }

  async function confirmVoid() {
    const { data } = await voidKey(id);
    if (data) showToast({ message: `${formatQuantity(data.voidedGameCount, "game")} voided` });
  }

  return (
    <AdminCard
      title={name}
      subtitle={team ? `Sends ${team.short} ${team.sport} games` : "Sends any team’s games"}
      leading={team ? <TeamMark team={team} size={36} /> : <IconTile icon="globe" accent="blue" />}
      status={
        <StatusPill
          tone={revokedAt ? "neutral" : "success"}
          label={revokedAt ? "Revoked" : "Active"}
        />
      }
    >
      <Text variant="meta" color="secondary">
        {joinDetails(
          gameCount === 0 ? "No games" : formatQuantity(gameCount, "game"),
          exclusiveGameCount > 0 && `${exclusiveGameCount} from no other source`,
          revokedAt
            ? `Revoked ${formatLongDate(revokedAt)}`
            : `Created ${formatLongDate(createdAt)}`,
        )}
      </Text>
      {(revokedAt === null || gameCount > 0) && (
        <ActionRow>
          {revokedAt === null && (
            <ConfirmedAction
              label="Revoke"
              variant="secondary"
              title={`Revoke ${name}?`}
              message="The key stops working at once, for good. What it has sent stays."
              confirmLabel="Revoke key"
              mutation={revocation}
              onConfirm={() => void confirmRevoke()}
            />
          )}
          {gameCount > 0 && (
            <ConfirmedAction
              label="Void all it sent"
              variant="danger"
              title={`Void all that ${name} sent?`}
              message={describeVoid(feedKey)}
              confirmLabel="Void"
              mutation={voiding}
              onConfirm={() => void confirmVoid()}
            />
          )}
        </ActionRow>
      )}
    </AdminCard>
  );
}
