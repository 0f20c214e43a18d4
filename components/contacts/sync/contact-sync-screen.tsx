import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { showToast } from "@/components/ui/toast";
import { getApiUrl } from "@/lib/api";
import { useSyncKeys } from "@/lib/contacts/sync-keys";
import { copyText } from "@/lib/platform/clipboard";

import { CreateKeySheet } from "./create-key-sheet";
import { SyncKeyRow } from "./sync-key-row";

export function ContactSyncScreen(): ReactElement {
  const { t } = useTranslation("contacts");
  const query = useSyncKeys();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t("sync.create"), onPress: () => setIsCreating(true) };
  const apiUrl = getApiUrl("/sync");

  async function copyApiUrl(): Promise<void> {
    await copyText(apiUrl);
    showToast(t("sync.copied"));
  }

  return (
    <Screen isScrollable header={<DetailHeader title={t("sync.title")} backHref="/settings" />}>
      <QueryState
        query={query}
        skeleton={<SettingsGroupSkeleton rowCount={1} />}
        isEmpty={(keys) => keys.length === 0}
        empty={
          <EmptyState
            icon="sync"
            title={t("sync.emptyTitle")}
            message={t("sync.emptyMessage")}
            action={createAction}
          />
        }
      >
        {(keys) => (
          <>
            <SettingsGroup title={t("sync.keys")} action={createAction} footer={t("sync.keysNote")}>
              {keys.map((syncKey) => (
                <SyncKeyRow key={syncKey.id} syncKey={syncKey} />
              ))}
            </SettingsGroup>
            <SettingsGroup title={t("sync.developer")}>
              <SettingsRow
                icon="globe"
                label={t("sync.address")}
                detail={apiUrl}
                trailing={
                  <IconButton
                    icon="copy"
                    variant="tinted"
                    label={t("sync.copyAddress")}
                    onPress={() => void copyApiUrl()}
                  />
                }
              />
            </SettingsGroup>
          </>
        )}
      </QueryState>
      {isCreating && <CreateKeySheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
