import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable, ROW_HOVER_CLASS_NAME } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";
import { getStepTitle } from "@/lib/routing/descriptions";
import type { Step } from "@/lib/routing/types";

import { STEP_APPEARANCES } from "./step-appearance";

type StepCardProps = { step: Step; summary: string; errorMessage?: string; onPress: () => void };

export function StepCard({ step, summary, errorMessage, onPress }: StepCardProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        "rounded-card border bg-surface",
        errorMessage ? "border-danger-text" : "border-border",
      )}
    >
      <Pressable
        onPress={onPress}
        className={joinClassNames(
          "min-h-16 flex-row items-center gap-3 rounded-card p-2.5",
          ROW_HOVER_CLASS_NAME,
        )}
      >
        <IconTile {...STEP_APPEARANCES[step.type]} size={44} shape="circle" />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {getStepTitle(step)}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </Pressable>
      {errorMessage ? (
        <View className="px-3 pb-3">
          <FieldError message={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

/** A reference to a step that is drawn elsewhere in the flow. */
export function StepReference({
  step,
  onPress,
}: Pick<StepCardProps, "step" | "onPress">): ReactElement {
  const { t } = useTranslation("routing");
  return (
    <Pressable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-card bg-fill px-3 py-2"
    >
      <Icon name="undo" size={18} color="muted" />
      <Text variant="secondary" weight="semibold" className="shrink">
        {t("editor.goesTo", { step: getStepTitle(step) })}
      </Text>
    </Pressable>
  );
}
