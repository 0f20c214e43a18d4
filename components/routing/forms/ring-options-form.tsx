import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GreetingField } from "@/components/greetings/greeting-field";
import { SwitchRow } from "@/components/ui/settings-row";
import { TextField } from "@/components/ui/text-field";
import { updateConfig, upsertStep } from "@/lib/routing/graph";
import type { RingStep } from "@/lib/routing/types";

import type { StepFormProps } from "./types";

const MAX_STEP_NAME_LENGTH = 40;

/** The name and the welcome greeting, which every ring step has. */
export function RingOptionsForm({
  graph,
  step,
  onChangeGraph,
}: StepFormProps<RingStep>): ReactElement {
  const { t } = useTranslation("routing");
  const { name, playsGreeting, greetingId } = step.config;
  const changeConfig = (changes: Partial<RingStep["config"]>): void =>
    onChangeGraph(upsertStep(graph, updateConfig(step, changes)));

  return (
    <>
      <TextField
        label={t("form.stepName")}
        placeholder={t("form.stepNamePlaceholder")}
        hint={t("form.stepNameHint")}
        maxLength={MAX_STEP_NAME_LENGTH}
        value={name}
        onChangeText={(text) => changeConfig({ name: text })}
      />
      <SwitchRow
        label={t("form.playsGreeting")}
        detail={t("form.playsGreetingDetail")}
        className="min-h-11 p-0"
        value={playsGreeting}
        onValueChange={(value) => changeConfig({ playsGreeting: value })}
      />
      {playsGreeting && (
        <GreetingField
          kind="main"
          greetingId={greetingId}
          onChange={(id) => changeConfig({ greetingId: id })}
        />
      )}
    </>
  );
}
