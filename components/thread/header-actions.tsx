import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useIsOnline } from "@/lib/query";

import type { ThreadAction } from "./use-thread-actions";

const MIN_WIDTH_FOR_LABELS = 1_260;
/** On a narrower screen, four icons leave no room for a phone number as the title. */
const MIN_WIDTH_FOR_ALL_ICONS = 360;

export type HeaderAction = ThreadAction & { shortLabel?: string };

export function HeaderActions({ actions }: { actions: HeaderAction[] }): ReactElement {
  const { t } = useTranslation("thread");
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth / fontScale;
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (width >= MIN_WIDTH_FOR_LABELS) {
    return (
      <>
        {actions.map(({ label, shortLabel, icon, onPress }) => (
          <Button
            key={icon}
            variant="secondary"
            size="small"
            icon={icon}
            label={shortLabel ?? label}
            aria-label={label}
            onPress={onPress}
          />
        ))}
      </>
    );
  }

  const hasMenu = width < MIN_WIDTH_FOR_ALL_ICONS && actions.length > 2;
  const menuAction: HeaderAction = {
    icon: "more",
    label: t("actions.more"),
    onPress: () => setIsMenuOpen(true),
  };
  const iconActions = hasMenu ? [...actions.slice(0, 1), menuAction] : actions;
  return (
    <View className="-mr-2 flex-row">
      {iconActions.map(({ label, icon, onPress }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          tone={isOnline ? "primary" : "neutral"}
          size={42}
          onPress={onPress}
        />
      ))}
      <OptionSheet
        isOpen={isMenuOpen}
        title={menuAction.label}
        options={actions.slice(1)}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
