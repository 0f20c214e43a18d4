import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAttachmentUri } from "@/lib/outbox";

interface LocalPictureProps {
  attachmentId: string;
  label: string;
}

/** A picture of a draft or an outbox entry. It fills its parent. */
export function LocalPicture({ attachmentId, label }: LocalPictureProps): ReactElement {
  const uri = useAttachmentUri(attachmentId);
  return <Image source={uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />;
}
