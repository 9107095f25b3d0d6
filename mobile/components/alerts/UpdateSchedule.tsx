import { Platform } from "react-native";

import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

const HINTS = Platform.select({
  ios: {
    alerts:
      "Right away while Chalkline is open. Otherwise only while your iPhone is idle, so they can come hours late or not at all. To follow a game live, pin it.",
    widget:
      "While Chalkline is open, and now and then while your iPhone is idle. It shows the time of its scores.",
  },
  android: {
    alerts:
      "Right away while Chalkline is open, and within a minute while a game is pinned. Otherwise every 15 minutes at best, and some may not come at all.",
    widget:
      "While Chalkline is open, and otherwise every 15 minutes at best. It shows the time of its scores.",
  },
  default: {
    alerts: "Only while Chalkline is open in a browser tab.",
    widget:
      "While the phone app is open, and now and then in between. On an iPhone that can be hours apart.",
  },
});

/** Says when this platform lets alerts arrive and the widget refresh. */
export function UpdateSchedule() {
  return (
    <SettingsGroup title="When updates arrive">
      <SettingsRow icon="time" accent="teal" label="Alerts arrive" hint={HINTS.alerts} />
      <SettingsRow icon="refresh" accent="teal" label="The widget updates" hint={HINTS.widget} />
    </SettingsGroup>
  );
}
