import { useRouter } from "expo-router";
import { type ComponentProps, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OptionSheet } from "@/components/ui/option-sheet";
import { useWorkspace } from "@/lib/auth";
import { useStartCall } from "@/lib/calls/use-start-call";
import { formatPhoneNumber } from "@/lib/format/phone-number";

type ContactAction = "call" | "text";

interface ContactActions {
  /** Calls or texts the number. With several numbers, it opens the sheet for the user to pick one. */
  startAction: (action: ContactAction, e164s: string[]) => void;
  numberSheetProps: ComponentProps<typeof OptionSheet>;
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  const router = useRouter();
  const startCall = useStartCall();
  const [choice, setChoice] = useState<{ action: ContactAction; e164s: string[] } | null>(null);

  const startAction = useCallback(
    (action: ContactAction, e164s: string[]) => {
      const [e164] = e164s;
      if (e164 === undefined || e164s.length > 1) setChoice({ action, e164s });
      else if (action === "call") startCall({ toE164: e164 });
      else router.push({ pathname: "/threads/new", params: { to: e164 } });
    },
    [router, startCall],
  );

  return {
    startAction,
    numberSheetProps: {
      isOpen: choice !== null,
      title: t(choice?.action === "call" ? "detail.chooseCallNumber" : "detail.chooseTextNumber"),
      options:
        choice?.e164s.map((e164) => ({
          label: formatPhoneNumber(e164, country),
          icon: choice.action === "call" ? "call" : "message",
          onPress: () => startAction(choice.action, [e164]),
        })) ?? [],
      onClose: () => setChoice(null),
    },
  };
}
