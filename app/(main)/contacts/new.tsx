import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactFormScreen } from "@/components/contacts/contact-form-screen";

export default function NewContactRoute(): ReactElement {
  const { number } = useLocalSearchParams<{ number?: string }>();
  return <ContactFormScreen initialE164={number} />;
}
