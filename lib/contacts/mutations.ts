import { useMutation, useQueryClient } from "@tanstack/react-query";

import { apiClient, type Schemas } from "@/lib/api";
import { openDownload } from "@/lib/media";
import { type PagedList, removeListItem, updateListItem } from "@/lib/query";

import { refreshContactNames } from "./events";
import { type Contact, contactKeys } from "./queries";

export type ContactInput = Schemas["ContactInput"];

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
    onSuccess: (contact) => {
      queryClient.setQueryData(contactKeys.detail(contact.id), contact);
      queryClient.setQueriesData<PagedList<Contact>>(
        { queryKey: contactKeys.lists },
        (list) => list && updateListItem(list, contact.id, () => contact),
      );
      refreshContactNames(queryClient);
    },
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
