import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { type BusinessNumber, useNumbers } from "@/lib/numbers";

function openPurchase(): void {
  router.push("/settings/numbers/new");
}

interface NumberGroupProps {
  title: string;
  footer?: string;
  numbers: BusinessNumber[];
}

function NumberGroup({ title, footer, numbers }: NumberGroupProps): ReactNode {
  const { t } = useTranslation("numbers");
  const { country } = useWorkspace();
  if (numbers.length === 0) return null;
  return (
    <SettingsGroup title={title} footer={footer}>
      {numbers.map(({ id, e164, label, campaignTag, sharedWith, status }) => (
        <SettingsRow
          key={id}
          icon="number"
          tone={status === "active" ? "primary" : "neutral"}
          label={label}
          detail={`${formatPhoneNumber(e164, country)}\n${t("sharedCount", { count: sharedWith.length })}`}
          badge={
            campaignTag ? <Badge label={campaignTag} tone="cyan" className="max-w-full" /> : null
          }
          onPress={() => router.push(`/settings/numbers/${id}`)}
        />
      ))}
    </SettingsGroup>
  );
}

export function NumbersScreen(): ReactNode {
  const { t } = useTranslation("numbers");
  const numbersQuery = useNumbers();
  const refreshProps = usePullToRefresh(numbersQuery.refetch);
  return (
    <Screen
      isScrollable
      {...refreshProps}
      header={
        <DetailHeader title={t("title")} backHref="/settings">
          <IconButton icon="add" variant="primary" label={t("add")} onPress={openPurchase} />
        </DetailHeader>
      }
    >
      <QueryState
        query={numbersQuery}
        skeleton={<SettingsGroupSkeleton />}
        isEmpty={(numbers) => numbers.length === 0}
        empty={
          <EmptyState
            icon="number"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("buy.title"), onPress: openPurchase }}
          />
        }
      >
        {(numbers) => (
          <>
            <NumberGroup
              title={t("active")}
              footer={t("activeFooter")}
              numbers={numbers.filter(({ status }) => status === "active")}
            />
            <NumberGroup
              title={t("released")}
              numbers={numbers.filter(({ status }) => status !== "active")}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
