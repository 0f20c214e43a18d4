import { useRouter, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { joinClassNames } from "@/lib/class-names";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Pressable } from "./pressable";
import { Text } from "./text";

type DetailHeaderProps = {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  /** Defaults to 1. */
  maxSubtitleLines?: number;
  leading?: ReactNode;
  /** The back button's destination when there is no history, as after a reload or a deep link. */
  backHref?: Href;
  /** Replaces the back button's navigation. */
  onBack?: () => void;
  hasBackButton?: boolean;
  /** Spans the screen. By default, the content aligns with a `Screen` of at most 720. */
  isFullWidth?: boolean;
  /** Makes the title and subtitle one button, whose purpose `titleHint` describes. */
  onTitlePress?: () => void;
  titleHint?: string;
  /** Moves the actions below the title, instead of truncating it, when both do not fit. */
  canWrapActions?: boolean;
  /** The header's actions. */
  children?: ReactNode;
};

export function DetailHeader({
  title,
  subtitle,
  maxSubtitleLines = 1,
  leading,
  backHref = "/",
  onBack,
  hasBackButton = true,
  isFullWidth,
  onTitlePress,
  titleHint,
  canWrapActions,
  children,
}: DetailHeaderProps): ReactElement {
  const { t } = useTranslation("ui");
  const router = useRouter();
  const insets = useSafeAreaInsets();

  function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace(backHref);
  }

  const titleClassName = canWrapActions ? "max-w-full grow" : "flex-1";
  const titleContent = (
    <>
      <View className="flex-row items-center">
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink"
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={16} color="muted" />}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={maxSubtitleLines}
          maxFontSizeMultiplier={1.5}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View
        className={joinClassNames(
          "min-h-14 w-full flex-row items-center self-center py-1.5 pr-4",
          !isFullWidth && "max-w-content",
          hasBackButton ? "pl-1" : "pl-5",
        )}
      >
        {hasBackButton && (
          <IconButton
            icon="back"
            label={t("back")}
            iconSize={20}
            onPress={onBack ?? navigateBack}
          />
        )}
        {leading ? <View className="mr-3">{leading}</View> : null}
        <View
          className={joinClassNames(
            "flex-1 flex-row items-center gap-x-2 gap-y-1.5",
            canWrapActions && "flex-wrap",
          )}
        >
          {onTitlePress ? (
            <Pressable
              accessibilityHint={titleHint}
              onPress={onTitlePress}
              className={joinClassNames("min-h-11 justify-center", titleClassName)}
            >
              {titleContent}
            </Pressable>
          ) : (
            <View className={titleClassName}>{titleContent}</View>
          )}
          <View className="flex-row items-center gap-2">{children}</View>
        </View>
      </View>
    </View>
  );
}
