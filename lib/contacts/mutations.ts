import { type QueryClient, useMutation, useQueryClient } from "@tanstack/react-query";

import { apiClient, fetchJson, type Schemas } from "@/lib/api";
import { openDownload } from "@/lib/media";
import { type PagedList, removeListItem, updateListItem } from "@/lib/query";

import { refreshContactNames } from "./events";
import { type Contact, contactKeys } from "./queries";

export type ContactInput = Schemas["ContactInput"];

function cacheSavedContact(queryClient: QueryClient, contact: Contact): void {
  queryClient.setQueryData(contactKeys.detail(contact.id), contact);
  queryClient.setQueriesData<PagedList<Contact>>(
    { queryKey: contactKeys.lists },
    (list) => list && updateListItem(list, contact.id, () => contact),
  );
  refreshContactNames(queryClient);
}

/** Creates a contact, or updates the one with `contactId`. */
export function useSaveContact(contactId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: ContactInput) => {
      const response = contactId
        ? await apiClient.patch<Contact>(`/contacts/${contactId}`, input)
        : await apiClient.post<Contact>("/contacts", input);
      return response.data;
    },
    onSuccess: (contact) => cacheSavedContact(queryClient, contact),
  });
}

export function useAddContactNumber(contactId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (e164: string) => {
      const path = `/contacts/${contactId}`;
      // The update replaces every number, and a cached contact can lack one that a teammate added.
      const { e164s } = await fetchJson<Contact>(path);
      const response = await apiClient.patch<Contact>(path, { e164s: [...e164s, e164] });
      return response.data;
    },
    onSuccess: (contact) => cacheSavedContact(queryClient, contact),
  });
}

/** `onDeleted` also runs if the server's event arrives first and unmounts the caller. */
export function useDeleteContact(contactId: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/contacts/${contactId}`),
    onSuccess: () => {
      queryClient.setQueriesData<PagedList<Contact>>(
        { queryKey: contactKeys.lists },
        (list) => list && removeListItem(list, contactId),
      );
      onDeleted();
      refreshContactNames(queryClient);
    },
  });
}

export function useExportContacts() {
  return useMutation({
    mutationFn: () =>
      openDownload({ path: "/contacts/export", fileName: "contacts.csv", mimeType: "text/csv" }),
  });
}
