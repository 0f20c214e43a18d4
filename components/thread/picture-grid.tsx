import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { joinClassNames } from "@/lib/class-names";

const TILE_ASPECT_RATIO = 1.1;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

interface Dimensions {
  width: number | null;
  height: number | null;
}

interface PictureGridProps<Picture> {
  pictures: Picture[];
  isOutbound: boolean;
  /** Returns content that fills its tile. */
  renderPicture: (picture: Picture, label: string, index: number) => ReactNode;
}

/** Sizes come from metadata, so the timeline does not shift when a picture loads. */
function getTileStyle({ width, height }: Dimensions, pictureCount: number): ViewStyle {
  if (pictureCount > 1) return { width: "49%", aspectRatio: TILE_ASPECT_RATIO };
  const ratio = width && height ? width / height : TILE_ASPECT_RATIO;
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, ratio));
  return { width: aspectRatio < 1 ? "70%" : "90%", aspectRatio };
}

export function PictureGrid<Picture extends Dimensions>({
  pictures,
  isOutbound,
  renderPicture,
}: PictureGridProps<Picture>): ReactElement {
  const { t } = useTranslation("thread");
  const isWideLayout = useIsWideLayout();
  return (
    <View
      className={joinClassNames(
        "w-3/4 flex-row flex-wrap gap-1",
        isWideLayout ? "max-w-[400px]" : "max-w-[320px]",
        isOutbound && "justify-end",
      )}
    >
      {pictures.map((picture, index) => (
        <View
          key={index}
          className="overflow-hidden rounded-card bg-fill"
          style={getTileStyle(picture, pictures.length)}
        >
          {renderPicture(
            picture,
            t("attachment.picture", { index: index + 1, count: pictures.length }),
            index,
          )}
        </View>
      ))}
    </View>
  );
}
