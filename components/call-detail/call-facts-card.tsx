import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { CallBackButton } from "@/components/call/call-back-button";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { describeCounterpart, getCallKind, isLiveCall } from "@/lib/calls/call-summary";
import type { Call } from "@/lib/calls/types";
import { useCallOutcome } from "@/lib/calls/use-call-outcome";
import { joinClassNames } from "@/lib/class-names";
import { formatDuration, formatShortDuration } from "@/lib/format/duration";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useMemberShortName } from "@/lib/members";

/** Below this width, a phone number does not fit between the avatar and the buttons. */
const MIN_WIDTH_FOR_AVATAR = 360;
const MIN_WIDTH_FOR_THREE_COLUMNS = 360;

type FactProps = { label: string; value?: string; children?: ReactNode };

function Fact({ label, value, children }: FactProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widthClassName = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? "w-1/2" : "w-1/3";
  return (
    <View accessible role="group" className={joinClassNames("gap-0.5 pr-2", widthClassName)}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} color="muted">
        {label}
      </Text>
      <View className="min-h-5 flex-row items-center gap-1">
        {children}
        {value ? (
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            weight="semibold"
            numberOfLines={2}
            className="shrink"
          >
            {value}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function CounterpartRow({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation("calls");
  const router = useRouter();
  const { country } = useWorkspace();
  const hasAvatar = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
  const { title, name, colorKey } = describeCounterpart(call, country);

  return (
    <View className="flex-row items-center gap-2">
      {hasAvatar && (
        <View className="mr-1">
          <Avatar name={name} colorKey={colorKey} size={48} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="heading" maxFontSizeMultiplier={1.3} numberOfLines={2} className="text-left">
          {title}
        </Text>
        {name && call.counterpart.e164 ? (
          <Text
            selectable
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            color="muted"
            numberOfLines={1}
          >
            {formatPhoneNumber(call.counterpart.e164, country)}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="message"
        label={t("actions.openConversation")}
        variant="tinted"
        onPress={() => router.navigate(`/threads/${call.threadId}`)}
      />
      <CallBackButton call={call} name={title} />
    </View>
  );
}

export function CallFactsCard({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation("calls");
  const getMemberShortName = useMemberShortName();
  const outcome = useCallOutcome(call);
  const { direction, answeredAt, startedAt, campaignTag } = call;
  const isInbound = direction === "in";
  const memberName = getMemberShortName(isInbound ? call.answeredByUserId : call.placedByUserId);
  const duration = isLiveCall(call) ? t("outcomes.inProgress") : formatDuration(call.durationSec);

  return (
    <Card className="gap-3">
      <CounterpartRow call={call} />
      <Divider />
      <View className="flex-row flex-wrap gap-y-2.5">
        <Fact label={t("detail.direction")} value={t(`detail.${direction}`)}>
          <Icon
            name={isInbound ? "call-inbound" : "call-outbound"}
            size={14}
            color={getCallKind(call) === "missed" ? "danger-text" : "success-text"}
          />
        </Fact>
        {answeredAt ? (
          <Fact label={t("detail.duration")} value={duration} />
        ) : (
          <Fact label={t("detail.result")} value={outcome} />
        )}
        {memberName ? (
          <Fact label={t(isInbound ? "detail.answeredBy" : "detail.calledBy")} value={memberName} />
        ) : null}
        <Fact label={t("detail.number")} value={call.numberLabel} />
        {campaignTag ? (
          <Fact label={t("detail.campaign")}>
            <Badge label={campaignTag} tone="cyan" />
          </Fact>
        ) : null}
        {isInbound && answeredAt && (
          <Fact
            label={t("detail.wait")}
            value={formatShortDuration((Date.parse(answeredAt) - Date.parse(startedAt)) / 1000)}
          />
        )}
      </View>
    </Card>
  );
}
