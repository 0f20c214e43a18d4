import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { DateTimeField } from "@/components/ui/date-time-field";
import { SectionLabel } from "@/components/ui/section-label";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api";
import { convertZonedTimeToInstant, getZonedDateTime } from "@/lib/format/calendar";
import { getTimeZoneName } from "@/lib/hours";
import { getStepTitle } from "@/lib/routing/descriptions";
import { useMemberName } from "@/lib/members";
import { serializeSteps } from "@/lib/routing/draft";
import { useFlowTest } from "@/lib/routing/queries";
import { getStepErrors } from "@/lib/routing/step-errors";
import type { FlowDraft } from "@/lib/routing/types";
import { useDescriptionContext } from "@/lib/routing/use-description-context";

import { CallPath } from "./call-path";

const MAX_DIGIT_COUNT = 20;

export function FlowTestSheet({
  draft,
  onClose,
}: {
  draft: FlowDraft;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["routing", "common"]);
  const { timeZone } = useDescriptionContext();
  const getMemberName = useMemberName();
  const [{ date, time }, setDateTime] = useState(() => getZonedDateTime(timeZone));
  const [digits, setDigits] = useState("");
  const steps = serializeSteps(draft.graph);
  const testQuery = useFlowTest({
    steps,
    digits,
    at: convertZonedTimeToInstant(date, time, timeZone).toISOString(),
    numberId: draft.numberIds[0],
  });
  const errorsByStepId = getStepErrors(testQuery.error, steps, getMemberName);

  function renderResult(): ReactElement | ReactElement[] {
    if (errorsByStepId.size > 0) {
      return steps
        .filter((step) => errorsByStepId.has(step.id))
        .map((step) => (
          <Banner
            key={step.id}
            tone="danger"
            title={getStepTitle(step)}
            message={errorsByStepId.get(step.id)}
          />
        ));
    }
    if (testQuery.error) {
      return (
        <Banner
          tone="danger"
          message={getErrorMessage(testQuery.error)}
          action={{ label: t("common:retry"), onPress: () => void testQuery.refetch() }}
        />
      );
    }
    return testQuery.data ? (
      <CallPath path={testQuery.data.path} />
    ) : (
      <SkeletonRows rowCount={3} avatarSize={32} className="-mx-5" />
    );
  }

  return (
    <Sheet isOpen title={t("test.title")} onClose={onClose}>
      <View className="gap-1.5">
        <Text variant="secondary" weight="semibold">
          {t("test.when", { timeZone: getTimeZoneName(timeZone) })}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <DateTimeField
            mode="date"
            label={t("test.date")}
            value={date}
            onChange={(value) => setDateTime({ date: value, time })}
          />
          <DateTimeField
            mode="time"
            label={t("test.time")}
            value={time}
            onChange={(value) => setDateTime({ date, time: value })}
          />
        </View>
      </View>
      {steps.some((step) => step.type === "ivr") && (
        <TextField
          label={t("test.digits")}
          placeholder={t("test.digitsPlaceholder")}
          icon="keypad"
          inputMode="tel"
          maxLength={MAX_DIGIT_COUNT}
          value={digits}
          onChangeText={(text) => setDigits(text.replace(/[^0-9*#]/g, ""))}
        />
      )}
      <View className="min-h-64 gap-2">
        <SectionLabel label={t("test.result")} className="px-0" />
        {renderResult()}
      </View>
    </Sheet>
  );
}
