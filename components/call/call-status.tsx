import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text, type TextProps } from "@/components/ui/text";
import type { DeviceCall } from "@/lib/calls/call-store";
import { formatTimer } from "@/lib/format/duration";

const TICK_INTERVAL_MS = 500;

function CallTimer({ answeredAt, ...textProps }: TextProps & { answeredAt: string }): ReactElement {
  const computeElapsedSec = (): number => Math.floor((Date.now() - Date.parse(answeredAt)) / 1000);
  const [elapsedSec, setElapsedSec] = useState(computeElapsedSec);

  useEffect(() => {
    const timer = setInterval(() => setElapsedSec(computeElapsedSec()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  return (
    <Text role="timer" color="success-text" isTabular {...textProps}>
      {formatTimer(elapsedSec)}
    </Text>
  );
}

/** The timer of a call in conversation; otherwise, the reason why there is no conversation. */
export function CallStatus({
  deviceCall: { call, phase, isHeld },
  ...textProps
}: TextProps & { deviceCall: DeviceCall }): ReactElement {
  const { t } = useTranslation("calls");

  function renderStatus(label: string, color: TextProps["color"]): ReactElement {
    return (
      <Text role="status" aria-live="polite" color={color} {...textProps}>
        {label}
      </Text>
    );
  }

  if (phase === "reconnecting") return renderStatus(t("status.reconnecting"), "warning-text");
  if (call.direction === "out" && !call.answeredAt)
    return renderStatus(t("status.calling"), "muted");
  if (phase !== "connected" || !call.answeredAt)
    return renderStatus(t("status.connecting"), "muted");
  if (call.transfer || isHeld || call.state === "onHold") {
    return renderStatus(t("status.onHold"), "warning-text");
  }
  return <CallTimer answeredAt={call.answeredAt} {...textProps} />;
}
