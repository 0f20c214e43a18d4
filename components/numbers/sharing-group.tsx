import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { QueryState } from "@/components/ui/query-state";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { useMembers } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";
import { toggleSharing } from "@/lib/numbers/mutations";

import { useRingNotice } from "./use-ring-notice";
import { useSaveNumber } from "./use-save-number";

export function SharingGroup({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation(["numbers", "team"]);
  const membersQuery = useMembers();
  const getRingNotice = useRingNotice(number);
  const saveNumber = useSaveNumber(number.id);
  const isActive = number.status === "active";
  const inviteAction = { label: t("sharing.invite"), onPress: () => router.push("/settings/team") };

  return (
    <QueryState query={membersQuery} skeleton={<SettingsGroupSkeleton />}>
      {(members) => (
        <SettingsGroup
          title={t("sharing.title")}
          footer={t(isActive ? "sharing.footer" : "sharing.releasedFooter")}
          action={isActive ? inviteAction : undefined}
        >
          {members.map((member) => (
            <ChoiceRow
              key={member.id}
              role="checkbox"
              leading={<Avatar name={member.name} colorKey={member.id} size={36} />}
              label={member.name}
              detail={getRingNotice(member.id) ?? t(`team:roles.${member.role}.label`)}
              isChecked={number.sharedWith.includes(member.id)}
              onPress={() => saveNumber(toggleSharing(number, member.id))}
            />
          ))}
        </SettingsGroup>
      )}
    </QueryState>
  );
}
