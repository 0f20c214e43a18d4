import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { showErrorToast } from "@/components/ui/toast";
import { formatList } from "@/lib/format/name";
import { useSetBlocked } from "@/lib/threads/mutations";
import type { Counterpart, SendRestriction } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

interface RestrictionNoticeProps {
  restriction: SendRestriction;
  counterparts: Counterpart[];
}

/** Explains why a thread cannot be texted. It replaces the composer's field. */
export function RestrictionNotice({
  restriction,
  counterparts,
}: RestrictionNoticeProps): ReactElement {
  const { t } = useTranslation("thread");
  const { getCounterpartName } = useThreadLabels();
  const blocking = useSetBlocked();
  const isBlocked = restriction === "blocked";
  const causes = counterparts.filter((other) => (isBlocked ? other.isBlocked : other.isOptedOut));

  function unblockCounterparts(): void {
    for (const { address } of causes) {
      blocking.mutate({ address, isBlocked: false }, { onError: showErrorToast });
    }
  }

  return (
    <Banner
      tone="neutral"
      icon={isBlocked ? "block" : "info"}
      message={t(`restriction.${restriction}`, {
        names: formatList(causes.map(getCounterpartName)),
      })}
      action={isBlocked ? { label: t("details.unblock"), onPress: unblockCounterparts } : undefined}
    />
  );
}
