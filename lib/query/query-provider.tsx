import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";

import { watchDeviceState } from "./connectivity";
import { createPersistOptions } from "./persistence";
import { createQueryClient } from "./query-client";

interface QueryProviderProps {
  /** The signed-in user, or null. Nothing is persisted without one. */
  userId: string | null;
  children: ReactNode;
}

function UserQueryProvider({ userId, children }: QueryProviderProps): ReactNode {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => (userId ? createPersistOptions(userId) : null));
  useEffect(() => () => client.clear(), [client]);

  if (!persistOptions) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each user a separate query cache. A change of `userId` remounts the children. */
export function QueryProvider({ userId, children }: QueryProviderProps): ReactNode {
  useEffect(watchDeviceState, []);
  return (
    <UserQueryProvider key={userId} userId={userId}>
      {children}
    </UserQueryProvider>
  );
}
