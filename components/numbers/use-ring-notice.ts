import { useTranslation } from "react-i18next";

import type { BusinessNumber } from "@/lib/numbers";
import { useFlows } from "@/lib/routing";
import { findFlowThatOmitsMember } from "@/lib/routing/access";

/** Returns a function that explains why `number` does not ring a member who shares it. */
export function useRingNotice(number: BusinessNumber): (memberId: string) => string | undefined {
  const { t } = useTranslation("numbers");
  const flows = useFlows().data ?? [];
  return (memberId) => {
    const flow = findFlowThatOmitsMember(flows, number, memberId);
    return flow && t("sharing.notInFlow", { flow: flow.name });
  };
}
