import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { SettingsGroup } from "@/components/ui/settings-group";
import { updateConfig, upsertStep } from "@/lib/routing/graph";
import type { StepOfType } from "@/lib/routing/types";

import { MemberDetail } from "./member-detail";
import { TimeoutSelect } from "./timeout-select";
import type { StepFormProps } from "./types";

type RingGroupStep = StepOfType<"ringGroup">;

export function RingGroupForm({
  graph,
  step,
  members,
  numbers,
  onChangeGraph,
}: StepFormProps<RingGroupStep>): ReactElement {
  const { t } = useTranslation("routing");
  const { userIds, timeoutSec } = step.config;
  const changeConfig = (changes: Partial<RingGroupStep["config"]>): void =>
    onChangeGraph(upsertStep(graph, updateConfig(step, changes)));

  function toggleMember(memberId: string): void {
    changeConfig({
      userIds: userIds.includes(memberId)
        ? userIds.filter((id) => id !== memberId)
        : [...userIds, memberId],
    });
  }

  return (
    <>
      <SettingsGroup title={t("form.whoRings")}>
        {members.map((member) => (
          <ChoiceRow
            key={member.id}
            role="checkbox"
            label={member.name}
            detail={<MemberDetail member={member} numbers={numbers} />}
            leading={
              <Avatar name={member.name} colorKey={member.id} size={36} presence={member.status} />
            }
            isChecked={userIds.includes(member.id)}
            onPress={() => toggleMember(member.id)}
          />
        ))}
      </SettingsGroup>
      <TimeoutSelect
        variant="field"
        label={t("form.ringFor")}
        timeoutSec={timeoutSec}
        onChange={(seconds) => changeConfig({ timeoutSec: seconds })}
      />
    </>
  );
}
