import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallList } from "@/components/call/call-list";
import { NotificationBanner } from "@/components/notifications/notification-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Select } from "@/components/ui/select";
import { TabHeader } from "@/components/ui/tab-header";
import { VoicemailList } from "@/components/voicemail/voicemail-list";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useNumber, useNumbers } from "@/lib/numbers";
import { INBOX_TABS, useInboxFilterStore } from "@/lib/threads/inbox-filter-store";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";
import { useUnheardVoicemailCount } from "@/lib/voicemail/queries";

import { AwayBanner } from "./away-banner";
import { MessagesTab } from "./messages-tab";

const ALL_NUMBERS = "all";

/** The chosen number filter, or null if that number is no longer shared with the user. */
function useFilteredNumberId(): string | null {
  const numberId = useInboxFilterStore((state) => state.numberId);
  return useNumber(numberId)?.id ?? null;
}

function InboxHeader({ numberId }: { numberId: string | null }): ReactElement {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  const { formatAddress } = useThreadLabels();
  const setNumberId = useInboxFilterStore((state) => state.setNumberId);
  const numberOptions = (useNumbers().data ?? []).map(({ id, label, e164 }) => ({
    value: id,
    label,
    detail: formatAddress(e164),
  }));

  return (
    <TabHeader title={t("title")}>
      {numberOptions.length > 0 && (
        <Select
          label={t("numberFilter")}
          options={[{ value: ALL_NUMBERS, label: t("allNumbers") }, ...numberOptions]}
          value={numberId ?? ALL_NUMBERS}
          onChange={(value) => setNumberId(value === ALL_NUMBERS ? null : value)}
          isDetailHidden
        />
      )}
      <IconButton
        icon="compose"
        variant="primary"
        label={t("newConversation")}
        onPress={() => router.push("/threads/new")}
      />
    </TabHeader>
  );
}

export function InboxPane({ selectedThreadId }: { selectedThreadId?: string }): ReactElement {
  const { t } = useTranslation("inbox");
  const { tab, setTab } = useInboxFilterStore();
  const numberId = useFilteredNumberId();
  const isWideLayout = useIsWideLayout();
  const unheardCount = useUnheardVoicemailCount(numberId);
  const tabOptions = INBOX_TABS.map((value) => ({
    value,
    label: t(`tabs.${value}`),
    count: value === "voicemail" ? unheardCount : 0,
  }));

  return (
    <Screen
      header={<InboxHeader numberId={numberId} />}
      hasBottomInset={false}
      hasOfflineBanner={!isWideLayout}
    >
      <View className="gap-3 px-5 pb-3 pt-1">
        <SegmentedControl
          label={t("tabsLabel")}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
        <AwayBanner />
        <NotificationBanner />
      </View>
      {tab === "messages" && (
        <MessagesTab numberId={numberId} selectedThreadId={selectedThreadId} />
      )}
      {tab === "calls" && <CallList numberId={numberId} />}
      {tab === "voicemail" && <VoicemailList numberId={numberId} />}
    </Screen>
  );
}
