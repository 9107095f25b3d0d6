import type { CorrectionRecord } from "@chalkline/core/schemas/adminGames";

import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { describeCorrection } from "@/components/corrections/labels";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

export function CorrectionHistory({ history }: { history: CorrectionRecord[] }) {
  if (history.length === 0) return null;
  return (
    <SettingsGroup title="History">
      {history.map(({ id, fields, adminEmail, createdAt }) => (
        <SettingsRow
          key={id}
          icon={fields ? "pencil" : "lock-open"}
          accent={fields ? "violet" : "slate"}
          label={fields ? describeCorrection(fields).join(" · ") : "Released to feeds"}
          hint={`${adminEmail ?? "A former admin"}\n${formatTimestamp(createdAt)}`}
        />
      ))}
    </SettingsGroup>
  );
}
