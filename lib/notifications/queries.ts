import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Schemas } from "@/lib/api";
import type { NotificationPermission } from "@/lib/platform/notifications-types";
import { shouldRetryTimeout } from "@/lib/query";
import { useServices } from "@/lib/services";

export type NotificationSettings = Schemas["NotificationSettings"];

const notificationKeys = {
  permission: ["notifications", "permission"] as const,
  settings: ["notifications", "settings"] as const,
};

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => notifications.getPermission(),
    meta: { persist: false },
  }).data;
}

export function useRequestNotificationPermission(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  // A browser shows its prompt only for a call made directly by the click's handler.
  return () =>
    void notifications
      .requestPermission()
      .then((permission) => queryClient.setQueryData(notificationKeys.permission, permission));
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: notificationKeys.settings,
    queryFn: () => fetchJson<NotificationSettings>("/notification-settings"),
  });
}

/** Its `variables` are the changes to display until the server has stored them. */
export function useUpdateNotificationSettings(): UseMutationResult<
  NotificationSettings,
  Error,
  Partial<NotificationSettings>
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) =>
      (await apiClient.patch<NotificationSettings>("/notification-settings", changes)).data,
    onSuccess: (settings) => queryClient.setQueryData(notificationKeys.settings, settings),
    scope: { id: "notification-settings" },
    retry: shouldRetryTimeout,
  });
}
