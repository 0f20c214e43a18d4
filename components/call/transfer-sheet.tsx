import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Divider } from "@/components/ui/divider";
import { FieldError } from "@/components/ui/field-error";
import { IconTile } from "@/components/ui/icon-tile";
import { QueryState } from "@/components/ui/query-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { ApiError, getErrorMessage } from "@/lib/api";
import { useCurrentUser, useWorkspace } from "@/lib/auth";
import { startTransfer } from "@/lib/calls/call-controls";
import { describeCounterpart } from "@/lib/calls/call-summary";
import type { Call, TransferRequest } from "@/lib/calls/types";
import { getFirstName } from "@/lib/format/name";
import { classifyDialInput, formatPhoneNumber } from "@/lib/format/phone-number";
import { type Member, useMembers } from "@/lib/members";
import { useNumber } from "@/lib/numbers";

const EXTERNAL_TARGET = "external";

const NUMBER_ERROR_CODES = {
  empty: "invalid_phone_number",
  invalid: "invalid_phone_number",
  premiumRate: "premium_rate_number",
  emergency: "emergency_number",
};

function compareByAvailability(first: Member, second: Member): number {
  const awayOrder = Number(first.status === "away") - Number(second.status === "away");
  return awayOrder || first.name.localeCompare(second.name);
}

export function TransferSheet({
  call,
  onClose,
}: {
  call: Call;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("calls");
  const { id: userId } = useCurrentUser();
  const { country } = useWorkspace();
  const membersQuery = useMembers();
  const sharedWith = useNumber(call.numberId)?.sharedWith ?? [];
  const [kind, setKind] = useState<TransferRequest["kind"]>("warm");
  const [targetId, setTargetId] = useState<string | null>(null);
  const [numberText, setNumberText] = useState("");

  const teammates = (membersQuery.data ?? [])
    .filter(({ id, role }) => id !== userId && (role === "admin" || sharedWith.includes(id)))
    .sort(compareByAvailability);
  const teammate = teammates.find(({ id }) => id === targetId);
  const isExternal = targetId === EXTERNAL_TARGET;
  const numberInput = classifyDialInput(numberText, country);

  const transfer = useMutation({
    mutationFn: async () => {
      if (teammate) return startTransfer({ callId: call.id, kind, toUserId: teammate.id });
      if (numberInput.kind !== "valid") {
        throw new ApiError(NUMBER_ERROR_CODES[numberInput.kind], `toE164 is ${numberInput.kind}.`);
      }
      return startTransfer({ callId: call.id, kind, toE164: numberInput.e164 });
    },
    onSuccess: onClose,
  });
  const errorMessage = transfer.error ? getErrorMessage(transfer.error) : undefined;

  function selectTarget(id: string): void {
    transfer.reset();
    setTargetId(id);
  }

  function getSubmitLabel(): string {
    if (teammate) return t(`transfer.${kind}Submit`, { name: getFirstName(teammate.name) });
    if (!isExternal) return t("transfer.selectTarget");
    if (numberInput.kind !== "valid") return t("transfer.title");
    return t(`transfer.${kind}Submit`, { name: formatPhoneNumber(numberInput.e164, country) });
  }

  // The field is in the footer, so that it stays visible above the keyboard.
  const footer = (
    <>
      {isExternal ? (
        <TextField
          label={t("transfer.externalField")}
          hint={t("transfer.externalHint")}
          error={errorMessage}
          value={numberText}
          onChangeText={(text) => {
            transfer.reset();
            setNumberText(text);
          }}
          onSubmitEditing={() => transfer.mutate()}
          inputMode="tel"
          autoFocus
        />
      ) : (
        <FieldError message={errorMessage} />
      )}
      <Button
        icon={kind === "warm" ? "call" : "call-forward"}
        label={getSubmitLabel()}
        disabled={!teammate && !isExternal}
        isLoading={transfer.isPending}
        onPress={() => transfer.mutate()}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      title={t("transfer.title")}
      onClose={onClose}
      footer={footer}
      className="gap-0 px-1 pb-0"
    >
      <View className="gap-2.5 px-4 pb-1">
        <SegmentedControl
          label={t("transfer.kind")}
          value={kind}
          onChange={setKind}
          options={[
            { value: "warm", label: t("transfer.warm") },
            { value: "cold", label: t("transfer.cold") },
          ]}
        />
        <Text variant="secondary" color="muted" className="text-center">
          {t(`transfer.${kind}Hint`, { name: describeCounterpart(call, country).shortName })}
        </Text>
      </View>
      <QueryState query={membersQuery} skeleton={<SkeletonRows rowCount={3} avatarSize={40} />}>
        {() =>
          teammates.map(({ id, name, status }) => (
            <View key={id}>
              <ChoiceRow
                role="radio"
                label={name}
                detail={
                  <Text color={status === "available" ? "success-text" : "muted"}>
                    {t(`transfer.${status}`)}
                  </Text>
                }
                leading={<Avatar name={name} colorKey={id} size={40} presence={status} />}
                isChecked={id === targetId}
                disabled={status === "away"}
                onPress={() => selectTarget(id)}
              />
              <Divider className="ml-[68px]" />
            </View>
          ))
        }
      </QueryState>
      <ChoiceRow
        role="radio"
        label={t("transfer.external")}
        detail={t("transfer.externalDetail")}
        leading={<IconTile icon="keypad" tone="neutral" size={40} shape="circle" />}
        isChecked={isExternal}
        onPress={() => selectTarget(EXTERNAL_TARGET)}
      />
    </Sheet>
  );
}
