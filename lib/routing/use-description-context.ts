import { useWorkspace } from "@/lib/auth";
import { useGreetings } from "@/lib/greetings";
import { useMemberShortName } from "@/lib/members";

import type { DescriptionContext } from "./descriptions";

export function useDescriptionContext(): DescriptionContext {
  const { country, timezone } = useWorkspace();
  const { data: greetings = [] } = useGreetings();
  return { country, timeZone: timezone, greetings, getMemberShortName: useMemberShortName() };
}
