import { useNavigation } from "@react-navigation/native";

import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

export function WidgetSettings() {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Home screen">
      <SettingsRow
        icon="grid"
        accent="amber"
        label="Scores widget"
        hint="Preview it and add it"
        onPress={() => navigation.navigate("Widget")}
      />
    </SettingsGroup>
  );
}
