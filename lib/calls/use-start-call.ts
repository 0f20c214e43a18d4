import { useCallback } from "react";

import { getErrorCodeMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { classifyDialInput } from "@/lib/format/phone-number";
import { i18n } from "@/lib/i18n";
import { openDeviceDialer } from "@/lib/platform/device-dialer";
import { getIsOnline } from "@/lib/query";

import { startCall } from "./call-joining";
import { showNotice, useCallStore } from "./call-store";
import { useFromNumber } from "./from-number";

interface CallTarget {
  /** A number in any format. */
  toE164: string;
  /** Defaults to the number last chosen on the keypad. */
  numberId?: string;
}

/** Returns a function that starts a call, shows its own errors, and resolves with its success. */
export function useStartCall(): (target: CallTarget) => Promise<boolean> {
  const { country } = useWorkspace();
  const defaultNumberId = useFromNumber()?.id;

  return useCallback(
    async ({ toE164, numberId = defaultNumberId }) => {
      const input = classifyDialInput(toE164, country);
      if (input.kind === "emergency") {
        if (!(await openDeviceDialer(input.digits))) {
          useCallStore.setState({ dialog: { type: "emergency", digits: input.digits } });
        }
      } else if (input.kind !== "valid") {
        const code = input.kind === "premiumRate" ? "premium_rate_number" : "invalid_phone_number";
        showNotice(getErrorCodeMessage(code));
      } else if (!getIsOnline()) {
        showNotice(getErrorCodeMessage("no_connection"));
      } else if (!numberId) {
        showNotice(i18n.t("calls:notices.noNumber"));
      } else {
        return startCall({ numberId, toE164: input.e164 });
      }
      return false;
    },
    [country, defaultNumberId],
  );
}
