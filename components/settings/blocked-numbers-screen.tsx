import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useWorkspace } from "@/lib/auth";
import { formatShortDate } from "@/lib/format/date";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { type Block, useBlocks } from "@/lib/threads/blocks";
import { useSetBlocked } from "@/lib/threads/mutations";

function BlockRow({ block: { address, blockedAt } }: { block: Block }): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "blocked" });
  const number = formatPhoneNumber(address, useWorkspace().country);
  const setBlocked = useSetBlocked();

  function unblockNumber(): void {
    // The callbacks of `mutate` would not run: the refetch unmounts this row.
    setBlocked
      .mutateAsync({ address, isBlocked: false })
      .then(() => showToast(t("unblocked", { number })), showErrorToast);
  }

  return (
    <SettingsRow
      label={number}
      detail={t("since", { date: formatShortDate(blockedAt) })}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t("unblock")}
          aria-label={t("unblockLabel", { number })}
          isLoading={setBlocked.isPending}
          onPress={unblockNumber}
        />
      }
    />
  );
}

export function BlockedNumbersScreen(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "blocked" });
  const query = useBlocks();
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen
      isScrollable
      {...refreshProps}
      header={<DetailHeader title={t("title")} backHref="/settings" />}
    >
      <QueryState
        query={query}
        skeleton={<SettingsGroupSkeleton />}
        isEmpty={(blocks) => blocks.length === 0}
        empty={<EmptyState icon="block" title={t("emptyTitle")} message={t("emptyMessage")} />}
      >
        {(blocks) => (
          <SettingsGroup footer={t("footer")} dividerClassName="ml-4">
            {blocks.map((block) => (
              <BlockRow key={block.address} block={block} />
            ))}
          </SettingsGroup>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t("showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
