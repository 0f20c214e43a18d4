import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { type PickedPicture, pickPictures, takePicture } from "@/lib/pictures";

interface AttachSheetProps {
  onChoose: (choosePictures: () => Promise<PickedPicture[]>) => Promise<void>;
  onClose: () => void;
}

/** Stays open until the picker returns: iOS cannot present one from a modal that is closing. */
export function AttachSheet({ onChoose, onClose }: AttachSheetProps): ReactElement {
  const { t } = useTranslation("thread");
  return (
    <Sheet isOpen title={t("composer.attach")} onClose={onClose} className="gap-0 px-1">
      <SettingsRow
        icon="image"
        label={t("composer.choosePictures")}
        hasChevron={false}
        onPress={() => void onChoose(pickPictures).then(onClose)}
      />
      <SettingsRow
        icon="camera"
        label={t("composer.takePicture")}
        hasChevron={false}
        onPress={() => void onChoose(takePicture).then(onClose)}
      />
    </Sheet>
  );
}
