import { type QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { fetchJson, type Page, type Schemas } from "@/lib/api";
import { updateQueries } from "@/lib/query";
import { upsertById } from "@/lib/query/upsert-by-id";

import { getShortName } from "./short-name";

export type Member = Schemas["Member"];

const memberKeys = {
  all: ["members"] as const,
  list: () => [...memberKeys.all, "list"] as const,
  flows: (memberId: string) => [...memberKeys.all, "flows", memberId] as const,
};

async function fetchMembers(): Promise<Member[]> {
  const page = await fetchJson<Page<Member>>("/members", { includeRemoved: true });
  return page.results;
}

function selectCurrentMembers(members: Member[]): Member[] {
  return members.filter((member) => !member.isRemoved);
}

/** The workspace's current members. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: memberKeys.list(),
    queryFn: fetchMembers,
    select: selectCurrentMembers,
  });
}

type NameLookup = (userId: string | null) => string;

function useNameLookup(getName: (member: Member, members: Member[]) => string): NameLookup {
  const { t } = useTranslation();
  const { data: members } = useQuery({ queryKey: memberKeys.list(), queryFn: fetchMembers });
  return useCallback(
    (userId) => {
      if (!members || !userId) return "";
      const member = members.find(({ id }) => id === userId);
      return member ? getName(member, members) : t("formerMember");
    },
    [getName, members, t],
  );
}

function getFullName({ name }: Member): string {
  return name;
}

/** Returns a lookup that also names removed members. It gives "" until the list has loaded. */
export function useMemberName(): NameLookup {
  return useNameLookup(getFullName);
}

/** Like `useMemberName`, with the names of `getShortName`. */
export function useMemberShortName(): NameLookup {
  return useNameLookup(getShortName);
}

/** The routing flows that removing the member would change. */
export function useMemberFlows(memberId: string): UseQueryResult<Schemas["AffectedFlow"][]> {
  return useQuery({
    queryKey: memberKeys.flows(memberId),
    queryFn: async () =>
      (await fetchJson<Page<Schemas["AffectedFlow"]>>(`/members/${memberId}/flows`)).results,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function upsertMember(queryClient: QueryClient, member: Member): void {
  updateQueries<Member[]>(queryClient, memberKeys.list(), (members) => upsertById(members, member));
}
