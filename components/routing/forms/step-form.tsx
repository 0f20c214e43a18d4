import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GreetingField } from "@/components/greetings/greeting-field";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { useOpenStatusLabel } from "@/lib/hours";
import { getVoicemailGreetingKind } from "@/lib/routing/descriptions";
import { updateConfig, upsertStep } from "@/lib/routing/graph";

import { ForwardForm } from "./forward-form";
import { MenuForm } from "./menu-form";
import { RingGroupForm } from "./ring-group-form";
import { RingOptionsForm } from "./ring-options-form";
import { TraversalForm } from "./traversal-form";
import type { StepFormProps } from "./types";

function HoursLink({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const { t } = useTranslation("routing");
  const router = useRouter();
  const statusLabel = useOpenStatusLabel();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="clock"
        tone="warning"
        label={t("form.editHours")}
        detail={statusLabel}
        onPress={() => {
          onNavigate();
          router.push("/settings/hours");
        }}
      />
    </SettingsGroup>
  );
}

/** The fields for `step`'s type. `onNavigate` runs before a link leaves the editor. */
export function StepForm({
  step,
  onNavigate,
  ...formProps
}: StepFormProps & { onNavigate: () => void }): ReactElement {
  const { graph, onChangeGraph } = formProps;
  switch (step.type) {
    case "hours":
      return <HoursLink onNavigate={onNavigate} />;
    case "ivr":
      return <MenuForm step={step} {...formProps} />;
    case "voicemail":
      return (
        <GreetingField
          kind={getVoicemailGreetingKind(graph, step.id)}
          greetingId={step.config.greetingId}
          onChange={(greetingId) =>
            onChangeGraph(upsertStep(graph, updateConfig(step, { greetingId })))
          }
        />
      );
    default:
      return (
        <>
          {step.type === "ringGroup" && <RingGroupForm step={step} {...formProps} />}
          {step.type === "traversal" && <TraversalForm step={step} {...formProps} />}
          {step.type === "forward" && <ForwardForm step={step} {...formProps} />}
          <RingOptionsForm step={step} {...formProps} />
        </>
      );
  }
}
