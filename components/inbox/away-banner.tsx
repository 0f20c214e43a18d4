import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAvailability } from "@/components/settings/use-availability";
import { Banner } from "@/components/ui/banner";

/** Reminds a user who is away that calls skip them. */
export function AwayBanner(): ReactElement | null {
  const { t } = useTranslation("inbox", { keyPrefix: "away" });
  const { isAvailable, setIsAvailable } = useAvailability();
  if (isAvailable) return null;
  return (
    <Banner
      icon="bell-off"
      title={t("title")}
      message={t("message")}
      action={{ label: t("action"), onPress: () => setIsAvailable(true) }}
    />
  );
}
