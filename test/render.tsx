import { notifyManager, type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";

import { UiProviders } from "@/components/shell/ui-providers";
import { type CurrentUser, restoreSession, signIn, startSession } from "@/lib/auth";
import { startCalls } from "@/lib/calls/start-calls";
import { createQueryClient } from "@/lib/query";
import { type Services, ServicesContext } from "@/lib/services";

import "./api-mock";
import { buildCurrentUser } from "./factories/accounts";
import { createFakeServices } from "./fakes/services";

export const TEST_TOKEN = "test-token";

interface RenderOptions {
  /** The signed-in user: Alex, an admin, by default. Null renders without a session. */
  user?: CurrentUser | null;
  services?: Partial<Services>;
  /** The initial URL, with its query string. */
  url?: string;
}

interface RenderedApp {
  services: Services;
  /** The current path with its query string. */
  getUrl: () => string;
}

// Query results arrive from timers, which React would report as updates outside `act`.
notifyManager.setNotifyFunction((notify) => act(notify));

async function startTestSession(options: RenderOptions): Promise<Services> {
  const { user = buildCurrentUser() } = options;
  const services = createFakeServices(options.services);
  startSession(services);
  startCalls(services);
  await restoreSession();
  if (user) await signIn(TEST_TOKEN, user);
  return services;
}

function EmptyRoute(): null {
  return null;
}

/** Renders routes by file name (`"threads/[id]"`) in the real router, with Jest's fake timers. */
export async function renderRoutes(
  routes: Record<string, () => ReactNode>,
  options: RenderOptions = {},
): Promise<RenderedApp & { queryClient: QueryClient }> {
  const services = await startTestSession(options);
  const queryClient = createQueryClient();

  function Layout(): ReactElement {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <UiProviders>
            <Stack screenOptions={{ headerShown: false }} />
          </UiProviders>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  const components = { _layout: Layout, "[...unmatched]": EmptyRoute, ...routes };
  // `renderRouter` accepts only components that return an element.
  const routeModules = Object.fromEntries(
    Object.entries(components).map(([fileName, Route]) => [fileName, () => <Route />]),
  );
  const router = renderRouter(routeModules, { initialUrl: options.url ?? "/" });
  await act(async () => {});
  return { services, queryClient, getUrl: router.getPathnameWithParams };
}

/** Renders one element at `/`. Navigation to any other path succeeds and shows nothing. */
export function renderScreen(
  element: ReactElement,
  options: RenderOptions = {},
): ReturnType<typeof renderRoutes> {
  return renderRoutes({ index: () => element }, options);
}

/** Renders the app's own layouts and routes. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const services = await startTestSession(options);
  const router = renderRouter("./app", {
    initialUrl: options.url ?? "/",
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await act(async () => {});
  return { services, getUrl: router.getPathnameWithParams };
}
