import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { LocalPicture } from "@/components/thread/local-picture";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { getHitSlop } from "@/constants/layout";
import type { DraftPicture } from "@/lib/threads/drafts";

interface DraftPicturesProps {
  pictures: DraftPicture[];
  onRemove: (picture: DraftPicture) => void;
}

export function DraftPictures({ pictures, onRemove }: DraftPicturesProps): ReactElement {
  const { t } = useTranslation("thread");
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {pictures.map((picture, index) => (
        <View key={picture.id} className="size-[72px] overflow-hidden rounded-field bg-fill">
          <LocalPicture
            attachmentId={picture.id}
            label={t("attachment.picture", {
              index: index + 1,
              count: pictures.length,
            })}
          />
          <Pressable
            aria-label={t("composer.removePicture", { index: index + 1 })}
            hitSlop={getHitSlop(24)}
            onPress={() => onRemove(picture)}
            className="absolute right-1 top-1 size-6 items-center justify-center rounded-full bg-scrim/70"
          >
            <Icon name="close" size={15} color="on-primary" />
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}
