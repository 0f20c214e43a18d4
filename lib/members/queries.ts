import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { fetchJson, type Page, type Schemas } from "@/lib/api";

export type Member = Schemas["Member"];

export const memberKeys = {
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

/** Returns a lookup that also names removed members. It gives "" until the list has loaded. */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation();
  const { data: members } = useQuery({ queryKey: memberKeys.list(), queryFn: fetchMembers });
  return useCallback(
    (userId) => {
      if (!members || !userId) return "";
      return members.find((member) => member.id === userId)?.name ?? t("formerMember");
    },
    [members, t],
  );
}
