import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { type BusinessNumber, useNumbers } from "@/lib/numbers";
import { useOptimisticNumber } from "@/lib/numbers/mutations";

import { AutoReplyGroup } from "./auto-reply-group";
import { CallsGroup } from "./calls-group";
import { CopyNumberButton } from "./copy-number-button";
import { DetailsGroup } from "./details-group";
import { ReleaseGroup } from "./release-group";
import { SharingGroup } from "./sharing-group";

function NumberSettings({ storedNumber }: { storedNumber: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers");
  const number = useOptimisticNumber(storedNumber);
  if (number.status !== "active") {
    return (
      <>
        <Banner title={t("releasedTitle")} message={t("releasedMessage")} />
        <SharingGroup number={number} />
      </>
    );
  }
  return (
    <>
      <DetailsGroup number={number} />
      <SharingGroup number={number} />
      <CallsGroup number={number} />
      <AutoReplyGroup number={number} />
      <ReleaseGroup number={number} />
    </>
  );
}

export function NumberScreen(): ReactNode {
  const { t } = useTranslation("numbers");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { country } = useWorkspace();
  const numbersQuery = useNumbers();
  const number = numbersQuery.data?.find((candidate) => candidate.id === id);

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader
          title={number?.label ?? t("fallbackTitle")}
          subtitle={number && formatPhoneNumber(number.e164, country)}
          backHref="/settings/numbers"
        >
          {number?.status === "active" && <CopyNumberButton e164={number.e164} />}
        </DetailHeader>
      }
    >
      <QueryState query={numbersQuery} skeleton={<SettingsGroupSkeleton />}>
        {() =>
          number ? (
            <NumberSettings storedNumber={number} />
          ) : (
            <EmptyState
              icon="number"
              title={t("missing.title")}
              message={t("missing.message")}
              action={{
                label: t("missing.action"),
                onPress: () => router.dismissTo("/settings/numbers"),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
