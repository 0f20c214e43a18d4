import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TranscriptCard } from "@/components/call-detail/speech-cards";
import { buildAudioTrack } from "@/components/player/audio-track";
import { Player } from "@/components/player/player";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import type { Call, Voicemail } from "@/lib/calls/types";

import { HeardButton } from "./heard-button";
import { useHeardByText, useMarkHeardOnFinish } from "./use-heard-state";

/** A voicemail's player, its heard state and its transcript. */
export function VoicemailCards({
  call,
  voicemail,
}: {
  call: Call;
  voicemail: Voicemail;
}): ReactElement {
  const { t } = useTranslation("voicemail");
  const heardByText = useHeardByText(voicemail);
  useMarkHeardOnFinish(call);

  return (
    <>
      <Card className="gap-3 pb-3 pt-2">
        <Player name={t("name")} {...buildAudioTrack(voicemail)} />
        <Divider />
        <View className="flex-row items-center gap-3">
          <Text variant="secondary" color="muted" className="flex-1">
            {heardByText ?? t("notHeardYet")}
          </Text>
          <HeardButton call={call} />
        </View>
      </Card>
      <TranscriptCard callId={call.id} mediaKey={voicemail.mediaKey} transcribed={voicemail} />
    </>
  );
}
