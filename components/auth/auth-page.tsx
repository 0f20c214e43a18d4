import type { ReactNode } from "react";
import { View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { joinClassNames } from "@/lib/class-names";

interface AuthPageProps {
  title: string;
  intro: string;
  /** For content whose height changes, which would move a centered heading. */
  isTopAligned?: boolean;
  /** Stays at the bottom of a phone's screen. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that precede the Inbox. */
export function AuthPage({
  title,
  intro,
  isTopAligned,
  footer,
  children,
}: AuthPageProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <View role="main" className="flex-1">
      <Screen isScrollable className="px-5">
        <View
          className={joinClassNames(
            "w-full max-w-[400px] grow gap-6 self-center",
            isWideLayout && "justify-center",
          )}
        >
          <View
            className={joinClassNames(
              "grow gap-8 py-4",
              isTopAligned ? "pt-8" : "justify-center",
              isWideLayout && !isTopAligned && "grow-0",
            )}
          >
            <View className="items-center">
              <Logo size={72} />
              <Text role="heading" aria-level={1} variant="hero" className="mt-4 text-center">
                {title}
              </Text>
              <Text color="muted" className="mt-1.5 max-w-full text-center web:text-balance">
                {intro}
              </Text>
            </View>
            <View className="gap-4">{children}</View>
          </View>
          {footer}
        </View>
      </Screen>
    </View>
  );
}
