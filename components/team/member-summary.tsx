import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import type { Member } from "@/lib/members";

/** The large avatar, name and email at the top of a member's screen. */
export function MemberSummary({ member }: { member: Member }): ReactNode {
  return (
    <View className="items-center py-2">
      <Avatar name={member.name} colorKey={member.id} size={84} />
      <Text variant="title" className="mt-3 max-w-full text-center">
        {member.name}
      </Text>
      <Text color="muted" className="max-w-full text-center" selectable>
        {member.email}
      </Text>
    </View>
  );
}
