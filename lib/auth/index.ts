export { useCurrentUser, useIsAdmin, useWorkspace, type Workspace } from "./current-user";
export { restoreSession, signIn, signOut, startSession, updateCurrentUser } from "./session";
export { type CurrentUser, useSessionStore } from "./session-store";
