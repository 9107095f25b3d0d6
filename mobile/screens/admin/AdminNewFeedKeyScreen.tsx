import { newFeedKeySchema } from "@chalkline/core/schemas/feedKeys";
import type { Team } from "@chalkline/core/schemas/teams";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { ScreenProps } from "@/app/routes";
import { ActionRow } from "@/components/admin/ActionRow";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { CreatedKeyCard } from "@/components/feedKeys/CreatedKeyCard";
import { type KeyScope, KeyScopeFields } from "@/components/feedKeys/KeyScopeFields";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useSport } from "@/hooks/useSport";
import { useCreateFeedKeyMutation } from "@/slices/feedKeys";

function NewFeedKeyContent({ navigation }: ScreenProps<"AdminNewFeedKey">) {
  const [preferredSport] = useSport();
  const [scope, setScope] = useState<KeyScope>(preferredSport);
  const [createKey, { data: created, originalArgs, isLoading, error }] = useCreateFeedKeyMutation();
  const form = useForm({
    resolver: zodResolver(newFeedKeySchema),
    defaultValues: { name: "", teamId: "" },
  });
  const { errors, dirtyFields, isSubmitted } = form.formState;
  const teamId = useWatch({ control: form.control, name: "teamId" });
  const setOptions = { shouldValidate: isSubmitted };

  function setTeam(newTeamId: string | null, suggestedName = "") {
    form.setValue("teamId", newTeamId, setOptions);
    if (!dirtyFields.name) form.setValue("name", suggestedName, setOptions);
  }

  function selectScope(newScope: KeyScope) {
    if (newScope === scope) return;
    setScope(newScope);
    setTeam(newScope === "all" ? null : "");
  }

  const selectTeam = (team: Team) => setTeam(team.id, `${team.name} ${team.sport}`);
  const submitKey = form.handleSubmit((values) => createKey(values));

  if (created && originalArgs) {
    return (
      <Screen title="New key" width="narrow">
        <CreatedKeyCard name={originalArgs.name} feedKey={created.key} />
        <Button label="Done" variant="text" onPress={() => navigation.popTo("AdminFeedKeys")} />
      </Screen>
    );
  }
  return (
    <Screen
      title="New key"
      width="narrow"
      footer={
        <>
          <ErrorNotice error={error} />
          <ActionRow>
            <Button label="Create key" isLoading={isLoading} onPress={() => void submitKey()} />
          </ActionRow>
        </>
      }
    >
      <KeyScopeFields
        scope={scope}
        teamId={teamId}
        onSelectScope={selectScope}
        onSelectTeam={selectTeam}
      />
      {errors.teamId && <Notice tone="error" message="Choose a team." />}
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint="Shown in Feed health and in mails. To replace a key, give the new one the same name."
      />
    </Screen>
  );
}

export const AdminNewFeedKeyScreen = withAdminGate(NewFeedKeyContent);
