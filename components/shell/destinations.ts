export const TABS = [
  { id: "inbox", routeName: "index", href: "/", icon: "inbox" },
  { id: "keypad", routeName: "keypad", href: "/keypad", icon: "keypad" },
  { id: "contacts", routeName: "contacts", href: "/contacts", icon: "contacts" },
  { id: "search", routeName: "search", href: "/search", icon: "search" },
  { id: "settings", routeName: "settings", href: "/settings", icon: "settings" },
] as const;

export const ADMIN_SHORTCUTS = [
  { id: "routing", href: "/settings/routing", icon: "routing" },
  { id: "hours", href: "/settings/hours", icon: "clock" },
  { id: "team", href: "/settings/team", icon: "team" },
  { id: "analytics", href: "/settings/analytics", icon: "analytics" },
] as const;

type DestinationId = (typeof TABS | typeof ADMIN_SHORTCUTS)[number]["id"];

/** The sidebar entry that contains `pathname`. Threads, calls and voicemails are in the Inbox. */
export function findDestinationId(pathname: string): DestinationId {
  const destination = [...ADMIN_SHORTCUTS, ...TABS].find(
    ({ href }) => pathname === href || pathname.startsWith(`${href}/`),
  );
  return destination?.id ?? "inbox";
}
