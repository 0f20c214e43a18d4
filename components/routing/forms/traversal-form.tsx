import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddButton } from "@/components/ui/add-button";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import { Text } from "@/components/ui/text";
import { useMemberName } from "@/lib/members";
import { updateConfig, upsertStep } from "@/lib/routing/graph";
import { DEFAULT_RING_SEC, type StepOfType } from "@/lib/routing/types";

import { ExternalNumberField } from "./external-number-field";
import { MemberDetail } from "./member-detail";
import { TimeoutSelect } from "./timeout-select";
import type { StepFormProps } from "./types";

type TraversalStep = StepOfType<"traversal">;
type Target = TraversalStep["config"]["targets"][number];

const MAX_TARGET_COUNT = 20;

type TargetRowProps = {
  target: Target;
  index: number;
  isLast: boolean;
  onChange: (target: Target) => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
};

function TargetRow({
  target,
  index,
  isLast,
  onChange,
  onMove,
  onRemove,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation("routing");
  const getMemberName = useMemberName();
  const name = target.userId ? getMemberName(target.userId) : t("form.outsideNumber");

  return (
    <View className="gap-2 py-2.5 pl-4 pr-2">
      <View className="flex-row items-center">
        <Text variant="rowTitle" color="cyan-text" isTabular className="w-6">
          {index + 1}
        </Text>
        <View className="flex-1 items-start">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <TimeoutSelect
            variant="inline"
            label={t("form.ringNameFor", { name })}
            prefix={t("form.ringFor")}
            className="-mb-1 -ml-px"
            timeoutSec={target.timeoutSec}
            onChange={(timeoutSec) => onChange({ ...target, timeoutSec })}
          />
        </View>
        <IconButton
          icon="arrow-up"
          size={36}
          label={t("form.moveUp", { name })}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          size={36}
          label={t("form.moveDown", { name })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon="close"
          size={36}
          tone="neutral"
          label={t("form.remove", { name })}
          onPress={onRemove}
        />
      </View>
      {!target.userId && (
        <ExternalNumberField
          isLabelHidden
          label={t("form.phoneNumber")}
          placeholder={t("form.phoneNumber")}
          hint={t("form.pressOneHint")}
          className="ml-6 mr-2"
          value={target.e164 ?? ""}
          onChangeText={(e164) => onChange({ ...target, e164 })}
        />
      )}
    </View>
  );
}

export function TraversalForm({
  graph,
  step,
  members,
  numbers,
  onChangeGraph,
}: StepFormProps<TraversalStep>): ReactElement {
  const { t } = useTranslation("routing");
  const [isAdding, setIsAdding] = useState(false);
  const { targets } = step.config;
  const setTargets = (newTargets: Target[]): void =>
    onChangeGraph(upsertStep(graph, updateConfig(step, { targets: newTargets })));
  const addTarget = (fields: Partial<Target>): void =>
    setTargets([...targets, { userId: null, e164: null, timeoutSec: DEFAULT_RING_SEC, ...fields }]);

  function moveTarget(index: number, offset: number): void {
    const newTargets = [...targets];
    newTargets.splice(index + offset, 0, ...newTargets.splice(index, 1));
    setTargets(newTargets);
  }

  return (
    <>
      {targets.length > 0 && (
        <SettingsGroup title={t("form.ringOrder")} dividerClassName="ml-10">
          {targets.map((target, index) => (
            <TargetRow
              key={index}
              target={target}
              index={index}
              isLast={index === targets.length - 1}
              onChange={(changed) =>
                setTargets(targets.map((other) => (other === target ? changed : other)))
              }
              onMove={(offset) => moveTarget(index, offset)}
              onRemove={() => setTargets(targets.filter((other) => other !== target))}
            />
          ))}
        </SettingsGroup>
      )}
      {targets.length < MAX_TARGET_COUNT && (
        <AddButton label={t("form.addPerson")} onPress={() => setIsAdding(true)} />
      )}
      <OptionSheet
        isOpen={isAdding}
        title={t("form.whoIsNext")}
        onClose={() => setIsAdding(false)}
        options={[
          ...members.map((member) => ({
            label: member.name,
            detail: <MemberDetail member={member} numbers={numbers} />,
            leading: (
              <Avatar name={member.name} colorKey={member.id} size={36} presence={member.status} />
            ),
            onPress: () => addTarget({ userId: member.id }),
          })),
          {
            label: t("form.outsideNumber"),
            detail: t("form.outsideNumberDetail"),
            icon: "call-forward",
            tone: "neutral",
            onPress: () => addTarget({ e164: "" }),
          },
        ]}
      />
    </>
  );
}
