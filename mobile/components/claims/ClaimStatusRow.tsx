import { buildLink } from "@/app/screenLink";
import { CLAIM_STATUSES } from "@/components/claims/claimStatuses";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useAppSelector } from "@/hooks/useStore";
import { selectClaim } from "@/slices/session";

/** The user's claim as a group of Settings, or nothing if there is no claim. */
export function ClaimStatusRow() {
  const claim = useAppSelector(selectClaim);
  if (!claim) return null;

  const { label, accent, icon } = CLAIM_STATUSES[claim.status];
  return (
    <SettingsGroup title="Player profile">
      <SettingsRow
        icon={icon}
        accent={accent}
        label={claim.playerName}
        hint={claim.reason ? `${label}: ${claim.reason}` : label}
        link={buildLink("Claim", { playerId: claim.playerId })}
      />
    </SettingsGroup>
  );
}
