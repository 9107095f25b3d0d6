import type { Team } from "@chalkline/core/schemas/teams";
import type { StatedSite } from "@chalkline/core/schemas/tournament";
import { REGIONAL_COUNT, REGIONAL_TEAM_COUNT } from "@chalkline/core/tournaments/formats";

import { GroupGrid } from "@/components/admin/GroupGrid";
import { keepOwnTeams } from "@/components/bracketAdmin/siteDrafts";
import { TeamRow } from "@/components/bracketAdmin/TeamRow";
import { type ChoiceOption, ChoiceRow } from "@/components/corrections/ChoiceRow";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { TextField } from "@/components/ui/TextField";

interface SiteFieldsProps {
  site: StatedSite;
  teams: Team[];
  onChange: (site: StatedSite) => void;
}

function listSeedOptions(count: number): ChoiceOption<number | null>[] {
  const seeds = Array.from({ length: count }, (_, index) => index + 1);
  return [
    { value: null, label: "No seed" },
    ...seeds.map((value) => ({ value, label: `Seed ${value}` })),
  ];
}

function replaceItem<Item>(items: Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function SiteFields({ site, teams, onChange }: SiteFieldsProps) {
  const updateSite = (changes: Partial<StatedSite>) =>
    onChange(keepOwnTeams({ ...site, ...changes }));
  const findName = (teamId: string) => teams.find(({ id }) => id === teamId)?.name;
  const getTeamProps = (index: number) => ({
    teams,
    value: site.teamIds[index] ?? "",
    onChange: (teamId: string) => updateSite({ teamIds: replaceItem(site.teamIds, index, teamId) }),
  });
  const teamOptions: ChoiceOption<string | null>[] = [
    { value: null, label: "As the games show" },
    ...teams
      .filter(({ id }) => site.teamIds.includes(id))
      .map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      {site.stage === "regional" ? (
        <GroupGrid>
          {[0, 1].map((openerIndex) => (
            <SettingsGroup key={openerIndex} title={`Game ${openerIndex + 1}`}>
              <TeamRow kind="away" {...getTeamProps(2 * openerIndex)} />
              <TeamRow kind="home" {...getTeamProps(2 * openerIndex + 1)} />
            </SettingsGroup>
          ))}
          <SettingsGroup title="Seeds">
            <ChoiceRow
              icon="ribbon"
              accent="amber"
              title="National seed"
              options={listSeedOptions(REGIONAL_COUNT)}
              value={site.nationalSeed}
              onChange={(nationalSeed) => updateSite({ nationalSeed })}
            />
            {site.teamIds.map((teamId, index) => (
              <ChoiceRow
                key={index}
                icon="podium"
                accent="slate"
                title={findName(teamId) ?? `Team ${index + 1}`}
                options={listSeedOptions(REGIONAL_TEAM_COUNT)}
                value={site.seeds[index] ?? null}
                onChange={(seed) => updateSite({ seeds: replaceItem(site.seeds, index, seed) })}
              />
            ))}
          </SettingsGroup>
        </GroupGrid>
      ) : (
        <SettingsGroup title="Pairing">
          <TeamRow kind="regional" {...getTeamProps(0)} />
          <TeamRow kind="regional" {...getTeamProps(1)} />
        </SettingsGroup>
      )}
      <SettingsGroup title="Site">
        <ChoiceRow
          icon="home"
          title="Host"
          options={teamOptions}
          value={site.hostId}
          onChange={(hostId) => updateSite({ hostId })}
        />
        <ChoiceRow
          icon="trophy"
          accent="amber"
          title="Winner"
          options={teamOptions}
          value={site.winnerId}
          onChange={(winnerId) => updateSite({ winnerId })}
        />
      </SettingsGroup>
      <TextField
        label="City"
        hint="Leave it empty to name the site after its venue or its host."
        autoCapitalize="words"
        value={site.city ?? ""}
        onChangeText={(city) => updateSite({ city: city.trimStart() || null })}
      />
    </>
  );
}
