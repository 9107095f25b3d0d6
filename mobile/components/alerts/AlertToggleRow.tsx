import type { AlertKind } from "@chalkline/core/accounts/alertKinds";
import type { ComponentProps } from "react";

import { SettingsRow } from "@/components/ui/SettingsRow";
import { useToast } from "@/components/ui/Toast";
import { Toggle } from "@/components/ui/Toggle";
import { useAppDispatch } from "@/hooks/useStore";
import { requestAlertPermission } from "@/services/push/alertService";
import { useToggleAlertMutation } from "@/slices/alerts";
import { getErrorMessage } from "@/utils/apiError";

const ROWS: Record<AlertKind, ComponentProps<typeof SettingsRow>> = {
  gameStart: {
    icon: "play",
    accent: "green",
    label: "Game start",
    hint: "When your teams take the field",
  },
  scoring: { icon: "baseball", accent: "red", label: "Scoring", hint: "Every run in their games" },
  final: { icon: "flag", accent: "blue", label: "Final score", hint: "As soon as it’s over" },
  playerLine: {
    icon: "stats-chart",
    accent: "violet",
    label: "Player lines",
    hint: "How your players did each game",
  },
  claimDecision: {
    icon: "shield-checkmark",
    accent: "teal",
    label: "Claim decisions",
    hint: "When your claim is reviewed",
  },
};

export function AlertToggleRow({ kind, isEnabled }: { kind: AlertKind; isEnabled: boolean }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [toggleAlert, { isLoading, originalArgs }] = useToggleAlertMutation();
  const row = ROWS[kind];

  async function saveToggle(enabled: boolean) {
    // Browsers prompt only during a user gesture, so this precedes the request.
    if (enabled) void dispatch(requestAlertPermission());
    const { error } = await toggleAlert({ kind, enabled });
    if (error) showToast({ message: `That alert wasn’t changed. ${getErrorMessage(error)}` });
  }

  const value = isLoading && originalArgs ? originalArgs.enabled : isEnabled;
  return (
    <SettingsRow
      {...row}
      control={
        <Toggle label={row.label} value={value} onChange={(enabled) => void saveToggle(enabled)} />
      }
    />
  );
}
