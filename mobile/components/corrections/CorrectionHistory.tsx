import type { CorrectionRecord } from "@chalkline/core/schemas/adminGames";

import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { describeCorrection } from "@/components/corrections/labels";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

const ACTION_ROWS = {
  corrected: { icon: "pencil", accent: "violet", label: "Corrected" },
  released: { icon: "lock-open", accent: "slate", label: "Released to feeds" },
  added: { icon: "add-circle", accent: "blue", label: "Added by hand" },
  voided: { icon: "ban", accent: "red", label: "Voided" },
  restored: { icon: "arrow-undo", accent: "green", label: "Restored" },
} as const;

export function CorrectionHistory({ history }: { history: CorrectionRecord[] }) {
  if (history.length === 0) return null;
  return (
    <SettingsGroup title="History">
      {history.map(({ id, action, fields, adminEmail, createdAt }) => (
        <SettingsRow
          key={id}
          {...ACTION_ROWS[action]}
          label={fields ? describeCorrection(fields).join(" · ") : ACTION_ROWS[action].label}
          hint={`${adminEmail ?? "A former admin"}\n${formatTimestamp(createdAt)}`}
        />
      ))}
    </SettingsGroup>
  );
}
