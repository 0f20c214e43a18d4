import { type CurrentUser, useSessionStore } from "./session-store";

export type Workspace = NonNullable<CurrentUser["workspace"]>;

/** The signed-in user, for components that render only during a session. */
export function useCurrentUser(): CurrentUser {
  const user = useSessionStore((session) => session.user);
  if (!user) throw new Error("useCurrentUser() was called without a session.");
  return user;
}

/** The user's workspace, for components under app/(main). */
export function useWorkspace(): Workspace {
  const { workspace } = useCurrentUser();
  if (!workspace) throw new Error("useWorkspace() was called for a user without a workspace.");
  return workspace;
}

export function useIsAdmin(): boolean {
  return useSessionStore((session) => session.user?.role === "admin");
}
