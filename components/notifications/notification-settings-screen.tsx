import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/ui/detail-header";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SwitchRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { showErrorToast } from "@/components/ui/toast";
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from "@/lib/notifications/queries";

import { NotificationBanner } from "./notification-banner";

const KINDS = [
  { kind: "message", icon: "message", tone: "primary" },
  { kind: "missedCall", icon: "call-missed", tone: "danger" },
  { kind: "voicemail", icon: "voicemail", tone: "violet" },
  { kind: "assignment", icon: "assign", tone: "success" },
  { kind: "transfer", icon: "transfer", tone: "cyan" },
] as const;

type KindRowProps = (typeof KINDS)[number] & { isEnabled: boolean };

function KindRow({ kind, icon, tone, isEnabled }: KindRowProps): ReactNode {
  const { t } = useTranslation("notifications");
  const updateSettings = useUpdateNotificationSettings();
  const pendingValue = updateSettings.isPending ? updateSettings.variables[kind] : undefined;
  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      label={t(`kinds.${kind}.label`)}
      detail={t(`kinds.${kind}.detail`)}
      value={pendingValue ?? isEnabled}
      onValueChange={(value) =>
        updateSettings.mutate({ [kind]: value }, { onError: showErrorToast })
      }
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const settingsQuery = useNotificationSettings();
  return (
    <Screen isScrollable header={<DetailHeader title={t("title")} backHref="/settings" />}>
      <NotificationBanner />
      <QueryState query={settingsQuery} skeleton={<SettingsGroupSkeleton rowCount={5} />}>
        {(settings) => (
          <SettingsGroup title={t("section")} footer={t("footer")}>
            {KINDS.map((row) => (
              <KindRow key={row.kind} {...row} isEnabled={settings[row.kind]} />
            ))}
          </SettingsGroup>
        )}
      </QueryState>
    </Screen>
  );
}
