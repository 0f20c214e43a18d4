import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useCurrentUser, useWorkspace } from "@/lib/auth";
import { joinDetails } from "@/lib/format/text-direction";
import { type Member, useMembers } from "@/lib/members";
import { useInvites } from "@/lib/members/invites";
import { useActiveNumbers } from "@/lib/numbers";

import { InviteSheet } from "./invite-sheet";
import { InvitesGroup } from "./invites-group";

function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(["team", "settings"]);
  const isCurrentUser = useCurrentUser().id === member.id;
  const numbers = useActiveNumbers().data ?? [];
  const labels = numbers
    .filter(({ sharedWith }) => sharedWith.includes(member.id))
    .map(({ label }) => label);

  const status = t(`settings:status.${member.status}`);
  const needsNumber = numbers.length > 0 && labels.length === 0;
  return (
    <SettingsRow
      leading={
        <Avatar name={member.name} colorKey={member.id} size={40} presence={member.status} />
      }
      label={isCurrentUser ? t("currentUser", { name: member.name }) : member.name}
      detail={
        needsNumber ? (
          <Text color="warning-text">{t("noNumbersShared")}</Text>
        ) : (
          joinDetails([status, labels.join(", ")])
        )
      }
      badge={member.role === "admin" && <Badge label={t("roles.admin.label")} />}
      onPress={() => router.push(`/settings/team/${member.id}`)}
    />
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation("team");
  const workspace = useWorkspace();
  const membersQuery = useMembers();
  const invitesQuery = useInvites();
  const [isInviting, setIsInviting] = useState(false);
  const openInvite = (): void => setIsInviting(true);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  );

  return (
    <Screen
      isScrollable
      {...refreshProps}
      header={
        <DetailHeader title={t("title")} subtitle={workspace.name} backHref="/settings">
          <Button size="small" label={t("invite.open")} onPress={openInvite} />
        </DetailHeader>
      }
    >
      <QueryState query={membersQuery} skeleton={<SettingsGroupSkeleton />}>
        {(members) => (
          <>
            <SettingsGroup title={t("members")} dividerClassName="ml-[68px]">
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </SettingsGroup>
            <QueryState
              query={invitesQuery}
              skeleton={null}
              isEmpty={(invites) => invites.length === 0 && members.length === 1}
              empty={
                <EmptyState
                  icon="group-add"
                  tone="success"
                  title={t("empty.title")}
                  message={t("empty.message")}
                  action={{ label: t("invite.title"), onPress: openInvite }}
                />
              }
            >
              {(invites) => <InvitesGroup invites={invites} />}
            </QueryState>
          </>
        )}
      </QueryState>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
