import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import type { Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";
import { findInaccessibleNumber } from "@/lib/routing/access";

/** Describes whether calls to `numbers` can ring `member` now. */
export function MemberDetail({
  member,
  numbers,
}: {
  member: Member;
  numbers: BusinessNumber[];
}): ReactElement {
  const { t } = useTranslation("routing");
  const inaccessibleNumber = findInaccessibleNumber(member, numbers);
  if (inaccessibleNumber)
    return (
      <Text color="danger-text">{t("form.notShared", { number: inaccessibleNumber.label })}</Text>
    );
  return member.status === "away" ? (
    <Text>{t("form.away")}</Text>
  ) : (
    <Text color="success-text">{t("form.available")}</Text>
  );
}
