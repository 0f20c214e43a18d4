import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { copyWithToast } from "@/components/thread/copy-with-toast";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";

export function CopyNumberButton({ e164 }: { e164: string }): ReactNode {
  const { t } = useTranslation("numbers");
  const number = formatPhoneNumber(e164, useWorkspace().country);
  // A no-break space would make the carrier encode a text as UCS-2, in shorter segments.
  const plainNumber = number.replace(/\s/g, " ");
  return (
    <IconButton
      icon="copy"
      variant="tinted"
      label={t("copy", { number })}
      onPress={() => copyWithToast(plainNumber)}
    />
  );
}
