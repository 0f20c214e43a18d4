import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/banner";
import { ColorSchemeScope } from "@/components/ui/color-scheme-scope";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useCallStore } from "@/lib/calls/call-store";
import { joinClassNames } from "@/lib/class-names";

const MIN_REGULAR_HEIGHT = 720;

/** A longer name gets a smaller type size, so that it fits in two lines. */
export const MAX_HERO_NAME_LENGTH = 24;

/** Whether the call screens need smaller avatars and controls to fit without scrolling. */
export function useIsCompactStage(): boolean {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
}

type CallStageProps = {
  className: string;
  header: ReactNode;
  /** The answer and hang-up buttons, which never scroll out of view. */
  footer: ReactNode;
  children: ReactNode;
};

/** The always-dark layout of the call screens: full screen, or a panel in the wide layout. */
export function CallStage({ className, header, footer, children }: CallStageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactStage();
  const isWideLayout = useIsWideLayout();
  const notice = useCallStore((state) => state.notice);

  return (
    <ColorSchemeScope
      scheme="dark"
      className={joinClassNames(
        "flex-1 items-center justify-center",
        isWideLayout ? "bg-scrim/60" : className,
      )}
      // Takes the initial focus, so that a key meant for a text field cannot press Decline.
      tabIndex={-1}
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        outlineWidth: 0,
        boxShadow: "none",
      }}
    >
      <StatusBar style="light" />
      <View
        className={joinClassNames(
          "max-h-[860px] w-full max-w-[430px] flex-1",
          className,
          isWideLayout && "my-4 max-h-[760px] rounded-sheet border border-control-border",
        )}
      >
        {header}
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerClassName="grow px-5">
          {children}
        </ScrollView>
        <View className={joinClassNames("px-5", isCompact ? "pb-3 pt-2" : "pb-10 pt-4")}>
          {footer}
        </View>
        {notice && (
          <Banner
            tone={notice.tone}
            message={notice.message}
            className="absolute inset-x-4 top-14"
          />
        )}
      </View>
    </ColorSchemeScope>
  );
}
