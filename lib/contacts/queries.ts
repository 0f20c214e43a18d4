import {
  keepPreviousData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { fetchJson, type Page, type Schemas } from "@/lib/api";
import { cursorPagination, flattenPages, type PagedList } from "@/lib/query";

export type Contact = Schemas["Contact"];

const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { persist: false } };

export const contactKeys = {
  all: ["contacts"] as const,
  lists: ["contacts", "list"] as const,
  list: (searchText: string) => ["contacts", "list", searchText] as const,
  detail: (contactId: string) => ["contacts", "detail", contactId] as const,
  byNumber: (e164: string | null) => ["contacts", "by-number", e164] as const,
};

/** The contacts in name order. While a new search loads, the previous results remain. */
export function useContacts(searchText: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    ...(searchText ? TRANSIENT_QUERY_OPTIONS : {}),
    queryKey: contactKeys.list(searchText),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchJson<Page<Contact>>("/contacts", { q: searchText || undefined, cursor }, signal),
    select: flattenPages<Contact>,
    placeholderData: keepPreviousData,
  });
}

function findListedContact(
  queryClient: QueryClient,
  isMatch: (contact: Contact) => boolean,
): Contact | undefined {
  return queryClient
    .getQueriesData<PagedList<Contact>>({ queryKey: contactKeys.lists })
    .flatMap(([, list]) => flattenPages(list))
    .find(isMatch);
}

/** Starts from the list row's data, so a listed contact opens at once and offline. */
export function useContact(contactId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: contactKeys.detail(contactId),
    queryFn: () => fetchJson<Contact>(`/contacts/${encodeURIComponent(contactId)}`),
    initialData: () => findListedContact(queryClient, ({ id }) => id === contactId),
    initialDataUpdatedAt: 0,
  });
}

/** The contact whose name is shown for `e164`. Undefined while loading and for an unknown number. */
export function useContactByNumber(e164: string | null): Contact | undefined {
  const { data } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: contactKeys.byNumber(e164),
    queryFn: e164
      ? () => fetchJson<Schemas["ContactLookup"]>("/contacts/lookup", { number: e164 })
      : skipToken,
  });
  return data?.contact ?? undefined;
}
