import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewThreadScreen } from "@/components/new-thread/new-thread-screen";

/** `to` is a comma-separated list of phone numbers. */
export default function NewThreadRoute(): ReactElement {
  const { numberId, to } = useLocalSearchParams<{ numberId?: string; to?: string }>();
  return (
    <NewThreadScreen
      key={`${numberId}:${to}`}
      initialNumberId={numberId}
      initialAddresses={to ? to.split(",") : []}
    />
  );
}
