import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactDetailScreen } from "@/components/contacts/contact-detail-screen";

export default function ContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactDetailScreen contactId={id} />;
}
