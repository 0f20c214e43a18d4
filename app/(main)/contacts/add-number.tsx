import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddNumberScreen } from "@/components/contacts/add-number-screen";

export default function AddNumberRoute(): ReactElement {
  const { number } = useLocalSearchParams<{ number?: string }>();
  return number ? <AddNumberScreen e164={number} /> : <Redirect href="/contacts" />;
}
