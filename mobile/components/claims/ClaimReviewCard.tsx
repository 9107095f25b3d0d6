import { formatLongDate } from "@chalkline/core/format/dates";
import type { ReviewedClaim } from "@chalkline/core/schemas/claims";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { useState } from "react";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { CLAIM_STATUSES } from "@/components/claims/claimStatuses";
import { ReasonDialog } from "@/components/claims/ReasonDialog";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useTeams } from "@/hooks/useTeams";
import { useDecideClaimMutation } from "@/slices/claims";
import { getErrorMessage } from "@/utils/apiError";
import { joinDetails } from "@/utils/joinDetails";

function DomainHint({ schoolDomain, matchesSchoolDomain }: ReviewedClaim) {
  if (!schoolDomain) return <Notice message="We don’t know this school’s email domain." />;
  return matchesSchoolDomain ? (
    <Notice tone="success" message={`Matches the school’s domain, ${schoolDomain}.`} />
  ) : (
    <Notice tone="warning" message={`Doesn’t match the school’s domain, ${schoolDomain}.`} />
  );
}

function ClaimTeamMark({ teamId }: { teamId: string }) {
  return <TeamMark team={useTeams(getTeamSport(teamId)).getTeam(teamId)} size={36} />;
}

function Detail({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function ClaimReviewCard({ claim }: { claim: ReviewedClaim }) {
  const { id: claimId, playerId, playerName, status, reason } = claim;
  const showToast = useToast();
  const [decideClaim, { isLoading }] = useDecideClaimMutation();
  const [isAskingReason, setIsAskingReason] = useState(false);

  async function approveClaim() {
    const { error } = await decideClaim({ claimId, decision: "approve" });
    showToast({ message: error ? getErrorMessage(error) : `${playerName} is now verified.` });
  }

  return (
    <AdminCard
      title={playerName}
      subtitle={joinDetails(
        claim.teamName,
        claim.teamId && SPORT_LABELS[getTeamSport(claim.teamId)],
        formatLongDate(claim.updatedAt),
      )}
      leading={claim.teamId !== null && <ClaimTeamMark teamId={claim.teamId} />}
      status={<Pill {...CLAIM_STATUSES[status]} />}
    >
      <Detail label="Account" value={claim.accountEmail} />
      <Detail label="Confirmed school email" value={claim.schoolEmail} />
      <DomainHint {...claim} />
      {reason && <Detail label="Reason" value={reason} />}
      <ActionRow>
        <Button label="Profile" variant="secondary" link={buildLink("Player", { playerId })} />
        {status !== "rejected" && (
          <Button
            label={status === "approved" ? "Revoke" : "Reject"}
            variant="danger"
            onPress={() => setIsAskingReason(true)}
          />
        )}
        {status === "pending" && (
          <Button label="Approve" isLoading={isLoading} onPress={() => void approveClaim()} />
        )}
      </ActionRow>
      <ReasonDialog
        claim={claim}
        isOpen={isAskingReason}
        onClose={() => setIsAskingReason(false)}
      />
    </AdminCard>
  );
}
