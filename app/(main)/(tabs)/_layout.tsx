import { Tabs } from "expo-router";
import type { ReactNode } from "react";

import { TABS } from "@/components/shell/destinations";
import { TabBar } from "@/components/shell/tab-bar";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

export default function TabsLayout(): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // On the web, only a detached tab leaves the keyboard's focus order.
      detachInactiveScreens
      tabBar={(props) => (isWideLayout ? null : <TabBar {...props} />)}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
