import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Select } from "@/components/ui/select";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api";
import { useIsAdmin, useWorkspace } from "@/lib/auth";
import { selectFromNumber, useFromNumber } from "@/lib/calls/from-number";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useActiveNumbers } from "@/lib/numbers";

export function FromNumberPicker(): ReactNode {
  const { t } = useTranslation(["keypad", "common"]);
  const router = useRouter();
  const isAdmin = useIsAdmin();
  const { country } = useWorkspace();
  const { data: numbers, error, refetch } = useActiveNumbers();
  const fromNumber = useFromNumber();

  if (numbers && fromNumber) {
    return (
      <Select
        label={t("fromLabel")}
        prefix={t("from")}
        value={fromNumber.id}
        onChange={selectFromNumber}
        options={numbers.map(({ id, label, e164 }) => ({
          value: id,
          label,
          detail: formatPhoneNumber(e164, country),
        }))}
      />
    );
  }
  if (numbers) {
    const action = { label: t("getNumber"), onPress: () => router.push("/settings/numbers") };
    return (
      <Banner
        tone="primary"
        icon="number"
        message={t(isAdmin ? "noNumbersAdmin" : "noNumbersMember")}
        action={isAdmin ? action : undefined}
        className="w-full max-w-96"
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        action={{ label: t("common:retry"), onPress: () => void refetch() }}
        className="w-full max-w-96"
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton className="h-8 w-52 rounded-full" />
    </SkeletonGroup>
  );
}
