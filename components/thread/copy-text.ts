import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";

import { showErrorToast, showToast } from "@/components/ui/toast";

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(t("thread:message.copied")), showErrorToast);
}
