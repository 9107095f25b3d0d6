import type { ScreenProps } from "@/app/routes";
import { DESK_GROUPS } from "@/components/admin/deskGroups";
import { GroupGrid } from "@/components/admin/GroupGrid";
import { StatusPill } from "@/components/admin/StatusPill";
import { useDeskPills } from "@/components/admin/useDeskPills";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

function Desk({ navigation }: ScreenProps<"Admin">) {
  const { pills, query } = useDeskPills();
  return (
    <Screen title="Admin" query={query}>
      <GroupGrid>
        {DESK_GROUPS.map(({ title, rows }) => (
          <SettingsGroup key={title} title={title}>
            {rows.map(({ route, ...row }) => (
              <SettingsRow
                key={route}
                {...row}
                control={pills[route] && <StatusPill {...pills[route]} />}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </SettingsGroup>
        ))}
      </GroupGrid>
    </Screen>
  );
}

export const AdminScreen = withAdminGate(Desk);
