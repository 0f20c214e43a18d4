import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { isLiveCall } from "@/lib/calls/call-summary";
import type { Call } from "@/lib/calls/types";

import { useCallBack } from "./use-call-back";

interface CallBackButtonProps {
  call: Call;
  /** The counterpart's name or number, for the accessibility label. */
  name: string;
  className?: string;
}

/** Renders nothing while `call` is live, or if its counterpart is not dialable. */
export function CallBackButton({
  call,
  name,
  className,
}: CallBackButtonProps): ReactElement | null {
  const { t } = useTranslation("calls");
  const callBack = useCallBack(call);
  if (!callBack || isLiveCall(call)) return null;
  return (
    <IconButton
      icon="call"
      label={t("actions.callName", { name })}
      variant="tinted"
      tone="success"
      onPress={callBack}
      className={className}
    />
  );
}
