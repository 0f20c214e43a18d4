import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";

import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "danger" });
}

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(t("thread:message.copied")), showErrorToast);
}
