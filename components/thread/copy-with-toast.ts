import { t } from "i18next";

import { showErrorToast, showToast } from "@/components/ui/toast";
import { copyText } from "@/lib/platform/clipboard";

export function copyWithToast(text: string): void {
  copyText(text).then(() => showToast(t("thread:message.copied")), showErrorToast);
}
