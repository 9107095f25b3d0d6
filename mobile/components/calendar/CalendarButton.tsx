import type { Team } from "@chalkline/core/schemas/teams";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { Linking, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { resolveServerUrl } from "@/services/httpClient";

/** They appear in the sheet, which would hide a toast on iOS. */
const NOTICES = {
  copied: { tone: "success", message: "Link copied" },
  copyFailed: { tone: "error", message: "Couldn’t copy the link. Select it below instead." },
  openFailed: {
    tone: "error",
    message: "No app on this device can subscribe. Copy the link into your calendar’s website.",
  },
} as const;

interface CalendarButtonProps {
  team: Pick<Team, "id" | "short" | "sport">;
  style?: StyleProp<ViewStyle>;
}

/** Offers a subscription to `team`'s schedule. A downloaded file would not stay current. */
export function CalendarButton({ team, style }: CalendarButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [noticeName, setNoticeName] = useState<keyof typeof NOTICES | null>(null);
  const url = resolveServerUrl(`/teams/${encodeURIComponent(team.id)}/calendar.ics`);

  function openSheet() {
    setNoticeName(null);
    setIsOpen(true);
  }

  function openCalendarApp() {
    Linking.openURL(url.replace(/^https?:/, "webcal:")).catch(() => setNoticeName("openFailed"));
  }

  async function copyUrl() {
    const isCopied = await setStringAsync(url).catch(() => false);
    setNoticeName(isCopied ? "copied" : "copyFailed");
  }

  return (
    <>
      <Button
        label="Calendar"
        aria-label="Add to calendar"
        variant="secondary"
        icon="calendar-outline"
        onPress={openSheet}
        style={style}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Add to calendar">
        <Text color="secondary">
          {`Every ${team.short} ${team.sport} game. Start times, postponements and results update whenever your calendar refreshes.`}
        </Text>
        <SettingsGroup>
          <SettingsRow
            icon="calendar"
            label="Subscribe"
            hint="Opens Apple Calendar, Outlook or another calendar app"
            onPress={openCalendarApp}
          />
          <SettingsRow
            icon="link"
            accent="green"
            label="Copy link"
            hint="On Google Calendar’s website, choose Other calendars, then From URL"
            onPress={() => void copyUrl()}
          />
        </SettingsGroup>
        {noticeName && <Notice {...NOTICES[noticeName]} />}
        {noticeName === "copyFailed" && (
          <Text selectable variant="small">
            {url}
          </Text>
        )}
      </Sheet>
    </>
  );
}
