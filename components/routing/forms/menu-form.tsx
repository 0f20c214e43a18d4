import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GreetingField } from "@/components/greetings/greeting-field";
import { AddButton } from "@/components/ui/add-button";
import { IconButton } from "@/components/ui/icon-button";
import { Select } from "@/components/ui/select";
import { SettingsGroup } from "@/components/ui/settings-group";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { listMemberIdsWithAccess } from "@/lib/routing/access";
import { buildMenuScript, getStepTitle, summarizeStep } from "@/lib/routing/descriptions";
import {
  addMenuOption,
  createOptionTarget,
  removeMenuOption,
  setMenuOptionDigit,
} from "@/lib/routing/edits";
import {
  connectEdges,
  getDefaultOptionIndex,
  listReachableSteps,
  updateConfig,
  upsertStep,
} from "@/lib/routing/graph";
import { MENU_DIGITS, type Step, type StepOfType } from "@/lib/routing/types";
import { useDescriptionContext } from "@/lib/routing/use-description-context";

import type { StepFormProps } from "./types";

const NEW_TARGET_TYPES = ["ringGroup", "traversal", "forward", "voicemail"] as const;

export function MenuForm({
  graph,
  step,
  members,
  numbers,
  onChangeGraph,
}: StepFormProps<StepOfType<"ivr">>): ReactElement {
  const { t } = useTranslation("routing");
  const workspace = useWorkspace();
  const descriptionContext = useDescriptionContext();
  const { options, greetingId } = step.config;
  const userIds = listMemberIdsWithAccess(members, numbers);
  const changeStep = (changedStep: Step): void => onChangeGraph(upsertStep(graph, changedStep));

  const targetChoices = [
    ...listReachableSteps(graph).map((target) =>
      target === step
        ? { value: target.id, label: t("form.repeatMenu") }
        : {
            value: target.id,
            label: getStepTitle(target),
            detail: `· ${summarizeStep(graph, target, descriptionContext)}`,
          },
    ),
    ...NEW_TARGET_TYPES.map((type) => ({
      value: `new:${type}`,
      label: t("form.newStep", { step: t(`steps.${type}.title`) }),
    })),
  ];

  function changeTarget(optionIndex: number, choice: string): void {
    const newType = NEW_TARGET_TYPES.find((type) => choice === `new:${type}`);
    onChangeGraph(
      newType
        ? createOptionTarget(graph, step, optionIndex, newType, userIds)
        : connectEdges(graph, [{ kind: "option", sourceId: step.id, optionIndex }], choice),
    );
  }

  return (
    <>
      <SettingsGroup title={t("form.options")} dividerClassName="ml-3">
        {options.map(({ digit, targetStep }, index) => (
          <View key={index} className="min-h-14 flex-row items-center gap-2 pl-3 pr-1">
            <Select
              label={t("form.keyForOption", { number: index + 1 })}
              prefix={t("form.press")}
              className="shrink-0"
              options={MENU_DIGITS.map((value) => ({ value, label: value }))}
              value={digit}
              onChange={(value) => changeStep(setMenuOptionDigit(step, index, value))}
            />
            <View className="flex-1 items-start">
              <Select
                variant="inline"
                isDetailHidden
                label={t("form.targetForDigit", { digit })}
                options={targetChoices}
                value={targetStep}
                onChange={(choice) => changeTarget(index, choice)}
              />
            </View>
            <IconButton
              icon="close"
              size={36}
              tone="neutral"
              label={t("form.removeOption", { digit })}
              disabled={options.length === 1}
              onPress={() => changeStep(removeMenuOption(step, index))}
            />
          </View>
        ))}
      </SettingsGroup>
      {options.length < MENU_DIGITS.length && (
        <AddButton
          label={t("form.addOption")}
          onPress={() => onChangeGraph(addMenuOption(graph, step, userIds))}
        />
      )}
      <View className="gap-1.5">
        <Select
          variant="field"
          label={t("form.defaultOption")}
          options={options.map(({ digit }) => ({
            value: digit,
            label: t("form.sameAsPressing", { digit }),
          }))}
          value={options[getDefaultOptionIndex(step)]?.digit ?? ""}
          onChange={(defaultDigit) => changeStep(updateConfig(step, { defaultDigit }))}
        />
        <Text variant="caption" color="muted">
          {t("form.defaultOptionHint")}
        </Text>
      </View>
      <GreetingField
        kind="ivr"
        greetingId={greetingId}
        script={buildMenuScript(graph, step, workspace.name)}
        onChange={(id) => changeStep(updateConfig(step, { greetingId: id }))}
      />
    </>
  );
}
