import type { ReactElement } from "react";

import { GroupAvatar } from "@/components/ui/avatar";
import type { NamedAddress } from "@/lib/threads/types";

interface CounterpartAvatarProps {
  counterparts: NamedAddress[];
  size?: number;
}

export function CounterpartAvatar({ counterparts, size }: CounterpartAvatarProps): ReactElement {
  const people = counterparts.map(({ name, contactId, address }) => ({
    name,
    colorKey: contactId ?? address,
  }));
  return <GroupAvatar people={people} size={size} />;
}
