import { useTranslation } from "react-i18next";

import { useCurrentUser, useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { isolateRtlText } from "@/lib/format/text-direction";
import { useMemberShortName } from "@/lib/members";

import type { NamedAddress } from "./types";

interface ThreadLabels {
  formatAddress: (address: string) => string;
  /** The contact's name, else the formatted number. */
  getCounterpartName: (counterpart: NamedAddress) => string;
  getThreadTitle: (counterparts: NamedAddress[]) => string;
  /** "You", or a teammate's short name. */
  getMemberLabel: (userId: string | null) => string;
}

export function useThreadLabels(): ThreadLabels {
  const { t } = useTranslation("thread");
  const user = useCurrentUser();
  const { country } = useWorkspace();
  const getMemberShortName = useMemberShortName();

  const formatAddress = (address: string): string => formatPhoneNumber(address, country);
  const getCounterpartName = ({ name, address }: NamedAddress): string =>
    name || formatAddress(address);

  function getMemberLabel(userId: string | null): string {
    if (userId === null) return t("deletedMember");
    return userId === user.id ? t("you") : isolateRtlText(getMemberShortName(userId));
  }

  return {
    formatAddress,
    getCounterpartName,
    getThreadTitle: (counterparts) =>
      counterparts.map(getCounterpartName).join(", ") || t("noCallerId"),
    getMemberLabel,
  };
}
