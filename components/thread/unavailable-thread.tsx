import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import type { OutboxEntry } from "@/lib/outbox";
import { buildTimelineRows } from "@/lib/threads/timeline-rows";

import { TimelineList } from "./timeline-list";

/** A thread that the user cannot use. Its unsent `entries` can still be copied or deleted. */
export function UnavailableThread({ entries }: { entries: OutboxEntry[] }): ReactElement {
  const { t } = useTranslation("thread");
  const router = useRouter();
  const text = { title: t("unavailable.title"), message: t("unavailable.message") };

  if (entries.length === 0) {
    const action = { label: t("unavailable.action"), onPress: () => router.dismissTo("/") };
    return <EmptyState icon="lock" tone="neutral" action={action} {...text} />;
  }
  return (
    <>
      <Banner icon="lock" tone="neutral" className="m-4" {...text} />
      <TimelineList rows={buildTimelineRows([], entries)} counterparts={[]} />
    </>
  );
}
