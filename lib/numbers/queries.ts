import { type QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchJson, type Page, type Schemas } from "@/lib/api";
import { updateQueries } from "@/lib/query";
import { upsertById } from "@/lib/query/upsert-by-id";

export type BusinessNumber = Schemas["PhoneNumber"];

export const numberKeys = {
  all: ["numbers"] as const,
  list: () => [...numberKeys.all, "list"] as const,
  available: (areaCode: string) => [...numberKeys.all, "available", areaCode] as const,
};

async function fetchNumbers(): Promise<BusinessNumber[]> {
  const page = await fetchJson<Page<BusinessNumber>>("/numbers");
  return page.results;
}

function selectActiveNumbers(numbers: BusinessNumber[]): BusinessNumber[] {
  return numbers.filter((number) => number.status === "active");
}

/** Every number that the user can see, including released ones, which still have history. */
export function useNumbers(): UseQueryResult<BusinessNumber[]> {
  return useQuery({ queryKey: numberKeys.list(), queryFn: fetchNumbers });
}

/** The numbers that the user can call and text from. */
export function useActiveNumbers(): UseQueryResult<BusinessNumber[]> {
  return useQuery({
    queryKey: numberKeys.list(),
    queryFn: fetchNumbers,
    select: selectActiveNumbers,
  });
}

export function useNumber(numberId: string | null | undefined): BusinessNumber | undefined {
  return useNumbers().data?.find((number) => number.id === numberId);
}

/** The E.164 numbers for sale in `areaCode`. An empty `areaCode` disables the query. */
export function useAvailableNumbers(areaCode: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: numberKeys.available(areaCode),
    queryFn: async ({ signal }) => {
      const page = await fetchJson<Page<Schemas["AvailableNumber"]>>(
        "/numbers/available",
        { areaCode },
        signal,
      );
      return page.results.map(({ e164 }) => e164);
    },
    enabled: areaCode !== "",
    gcTime: 0,
    meta: { persist: false },
  });
}

export function upsertNumber(queryClient: QueryClient, number: BusinessNumber): void {
  updateQueries<BusinessNumber[]>(queryClient, numberKeys.list(), (numbers) =>
    upsertById(numbers, number),
  );
}
