import { buildLink } from "@/app/screenLink";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

export function WidgetSettings() {
  return (
    <SettingsGroup title="Home screen">
      <SettingsRow
        icon="grid"
        accent="amber"
        label="Scores widget"
        hint="Preview it and add it"
        link={buildLink("Widget")}
      />
    </SettingsGroup>
  );
}
