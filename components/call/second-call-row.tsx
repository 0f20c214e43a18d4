import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { setHeld } from "@/lib/calls/call-controls";
import type { DeviceCall } from "@/lib/calls/call-store";
import { describeCounterpart } from "@/lib/calls/call-summary";

import { CallStatus } from "./call-status";

type SecondCallRowProps = { deviceCall: DeviceCall; canSwap: boolean };

/** The held one of two calls. */
export function SecondCallRow({ deviceCall, canSwap }: SecondCallRowProps): ReactElement {
  const { t } = useTranslation("calls");
  const { country } = useWorkspace();
  const { title, name, colorKey } = describeCounterpart(deviceCall.call, country);

  return (
    <Card className="flex-row items-center gap-2.5 px-3 py-2">
      <Avatar name={name} colorKey={colorKey} size={36} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <CallStatus deviceCall={deviceCall} variant="secondary" />
      </View>
      <Button
        variant="secondary"
        size="small"
        icon="swap"
        className="bg-fill"
        label={t("actions.swap")}
        disabled={!canSwap}
        onPress={() => setHeld(deviceCall.call.id, false)}
      />
    </Card>
  );
}
