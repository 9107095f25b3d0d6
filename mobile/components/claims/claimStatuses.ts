import type { Claim } from "@chalkline/core/schemas/claims";

import type { IconName } from "@/components/ui/Icon";
import type { AccentName } from "@/constants/theme";

export const CLAIM_STATUSES: Record<
  Claim["status"],
  { label: string; accent: AccentName; icon: IconName }
> = {
  code_sent: { label: "Code sent", accent: "blue", icon: "mail" },
  pending: { label: "Pending admin", accent: "amber", icon: "time" },
  approved: { label: "Approved", accent: "green", icon: "checkmark-circle" },
  rejected: { label: "Rejected", accent: "red", icon: "close-circle" },
};
