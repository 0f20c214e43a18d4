import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchJson, type Page, type Schemas } from "@/lib/api";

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
