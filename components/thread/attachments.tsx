import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import type { Attachment } from "@/lib/threads/types";

import { PictureGrid } from "./picture-grid";
import { PictureViewer } from "./picture-viewer";
import { RemotePicture } from "./remote-picture";
import { useOpenAttachment } from "./use-open-attachment";

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** The server measures only the files that it could decode as a picture. */
function isPicture(attachment: Attachment): boolean {
  return attachment.width !== null;
}

function FileAttachment({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation("thread");
  const opening = useOpenAttachment();
  const name = attachment.filename || t("attachment.file");
  const { bytes } = attachment;
  const sizeText =
    bytes < BYTES_PER_MEGABYTE
      ? t("attachment.kilobytes", { size: Math.ceil(bytes / BYTES_PER_KILOBYTE) })
      : t("attachment.megabytes", { size: (bytes / BYTES_PER_MEGABYTE).toFixed(1) });

  return (
    <Pressable
      aria-label={t("attachment.open", { name })}
      aria-busy={opening.isPending}
      disabled={opening.isPending}
      onPress={() => opening.mutate(attachment, { onError: showErrorToast })}
      className="max-w-[75%] flex-row items-center gap-3 rounded-card border border-border bg-surface py-2.5 pl-3 pr-4"
    >
      <IconTile icon="file" />
      <View className="shrink">
        <Text variant="control" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {sizeText}
        </Text>
      </View>
    </Pressable>
  );
}

interface AttachmentsProps {
  attachments: Attachment[];
  isOutbound: boolean;
}

export function Attachments({ attachments, isOutbound }: AttachmentsProps): ReactElement {
  const pictures = attachments.filter(isPicture);
  const files = attachments.filter((attachment) => !isPicture(attachment));
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const viewedIndex = pictures.findIndex(({ key }) => key === viewedKey);

  return (
    <>
      {pictures.length > 0 && (
        <PictureGrid
          pictures={pictures}
          isOutbound={isOutbound}
          renderPicture={({ key }, label) => (
            <Pressable aria-label={label} onPress={() => setViewedKey(key)} className="flex-1">
              <RemotePicture mediaKey={key} label={label} contentFit="cover" />
            </Pressable>
          )}
        />
      )}
      {files.map((file) => (
        <FileAttachment key={file.key} attachment={file} />
      ))}
      {viewedIndex >= 0 && (
        <PictureViewer
          pictures={pictures}
          initialIndex={viewedIndex}
          onClose={() => setViewedKey(null)}
        />
      )}
    </>
  );
}
