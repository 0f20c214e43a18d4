import { StatusBar } from "expo-status-bar";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ColorSchemeScope } from "@/components/ui/color-scheme-scope";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api";
import type { Attachment } from "@/lib/threads/types";

import { RemotePicture } from "./remote-picture";
import { useOpenAttachment } from "./use-open-attachment";
import { type SwipeDirection, ZoomableView } from "./zoomable-view";

const EDGE_GAP = 12;

interface PictureViewerProps {
  pictures: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

function ViewerButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton tone="neutral" className="bg-fill" {...props} />;
}

export function PictureViewer({
  pictures,
  initialIndex,
  onClose,
}: PictureViewerProps): ReactElement | null {
  const { t } = useTranslation("thread");
  const insets = useSafeAreaInsets();
  const opening = useOpenAttachment();
  const [index, setIndex] = useState(initialIndex);
  const picture = pictures[index];
  if (!picture) return null;
  const position = { index: index + 1, count: pictures.length };

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "down") return onClose();
    const nextIndex = direction === "left" ? index + 1 : index - 1;
    if (pictures[nextIndex]) setIndex(nextIndex);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("attachment.viewer")}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ColorSchemeScope scheme="dark" className="flex-1 overflow-hidden bg-scrim">
          <ZoomableView key={picture.key} onSwipe={handleSwipe}>
            <RemotePicture
              mediaKey={picture.key}
              label={t("attachment.picture", position)}
              contentFit="contain"
            />
          </ZoomableView>
          <View
            className="absolute inset-x-4 flex-row items-center justify-between gap-3"
            style={{ top: insets.top + EDGE_GAP }}
          >
            <ViewerButton icon="close" label={t("attachment.close")} onPress={onClose} />
            <FieldError message={opening.error && getErrorMessage(opening.error)} />
            <ViewerButton
              icon="share"
              label={t("attachment.save")}
              disabled={opening.isPending}
              onPress={() => opening.mutate(picture)}
            />
          </View>
          {pictures.length > 1 && (
            <View
              className="absolute flex-row items-center gap-2 self-center rounded-full bg-fill"
              style={{ bottom: insets.bottom + EDGE_GAP }}
            >
              <ViewerButton
                icon="chevron-left"
                label={t("attachment.previous")}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="control" isTabular aria-live="polite">
                {t("attachment.position", position)}
              </Text>
              <ViewerButton
                icon="chevron-right"
                label={t("attachment.next")}
                disabled={index === pictures.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </ColorSchemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
