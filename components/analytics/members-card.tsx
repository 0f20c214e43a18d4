import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import type { Analytics } from "@/lib/analytics";
import { formatCount } from "@/lib/format/number";
import { getShortName } from "@/lib/members/short-name";

import { ChartCard } from "./chart-card";
import { DataTable } from "./data-table";

export function MembersCard({ members }: { members: Analytics["members"] }): ReactElement {
  const { t } = useTranslation("analytics");

  function getMemberLabel(member: Analytics["members"][number]): string {
    const name = getShortName(member, members);
    return member.isRemoved ? t("removedMember", { name }) : name;
  }

  return (
    <ChartCard title={t("charts.members")}>
      <DataTable
        label={t("charts.members")}
        headings={[
          t("headings.member"),
          t("series.answered"),
          t("series.outbound"),
          t("series.texts"),
        ]}
        rows={members.map((member) => ({
          key: member.userId,
          label: getMemberLabel(member),
          leading: <Avatar name={member.name} colorKey={member.userId} size={28} />,
          values: [member.answeredCalls, member.outboundCalls, member.sentMessages].map(
            formatCount,
          ),
        }))}
      />
    </ChartCard>
  );
}
