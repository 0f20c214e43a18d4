import { Image, type ImageContentFit } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMediaSource } from "@/lib/media";
import { useIsOnline } from "@/lib/query";

interface RemotePictureProps {
  mediaKey: string;
  label: string;
  contentFit: ImageContentFit;
}

/** Fills its parent. A picture that failed offline loads when the connection returns. */
export function RemotePicture({ mediaKey, label, contentFit }: RemotePictureProps): ReactElement {
  const { t } = useTranslation("thread");
  const { data: source, isError } = useMediaSource(mediaKey);
  const attemptKey = `${mediaKey}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  if (isError || failedAttemptKey === attemptKey) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-2">
        <Icon name="image" color="muted" />
        <Text variant="caption" color="muted" className="text-center">
          {t("attachment.unavailable")}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      accessibilityLabel={label}
      contentFit={contentFit}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
