import { buildLink } from "@/app/screenLink";
import { MENU_GROUPS } from "@/components/admin/menuGroups";
import { GroupGrid } from "@/components/admin/GroupGrid";
import { StatusPill } from "@/components/admin/StatusPill";
import { useMenuPills } from "@/components/admin/useMenuPills";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

function AdminMenu() {
  const { pills, query } = useMenuPills();
  return (
    <Screen title="Admin" query={query}>
      <GroupGrid>
        {MENU_GROUPS.map(({ title, rows }) => (
          <SettingsGroup key={title} title={title}>
            {rows.map(({ route, ...row }) => (
              <SettingsRow
                key={route}
                {...row}
                control={pills[route] && <StatusPill {...pills[route]} />}
                link={buildLink(route)}
              />
            ))}
          </SettingsGroup>
        ))}
      </GroupGrid>
    </Screen>
  );
}

export const AdminScreen = withAdminGate(AdminMenu);
