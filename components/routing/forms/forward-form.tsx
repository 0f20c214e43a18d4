import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { updateConfig, upsertStep } from "@/lib/routing/graph";
import type { StepOfType } from "@/lib/routing/types";

import { ExternalNumberField } from "./external-number-field";
import { TimeoutSelect } from "./timeout-select";
import type { StepFormProps } from "./types";

type ForwardStep = StepOfType<"forward">;

export function ForwardForm({
  graph,
  step,
  onChangeGraph,
}: StepFormProps<ForwardStep>): ReactElement {
  const { t } = useTranslation("routing");
  const changeConfig = (changes: Partial<ForwardStep["config"]>): void =>
    onChangeGraph(upsertStep(graph, updateConfig(step, changes)));

  return (
    <>
      <ExternalNumberField
        label={t("form.phoneNumber")}
        hint={t("form.pressOneHint")}
        value={step.config.e164}
        onChangeText={(e164) => changeConfig({ e164 })}
      />
      <TimeoutSelect
        variant="field"
        label={t("form.ringFor")}
        timeoutSec={step.config.timeoutSec}
        onChange={(timeoutSec) => changeConfig({ timeoutSec })}
      />
    </>
  );
}
