import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import type { Tone } from "@/components/ui/tones";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useWorkspace } from "@/lib/auth";
import { formatList } from "@/lib/format/name";
import { useOpenStatusLabel } from "@/lib/hours";
import { useActiveNumbers } from "@/lib/numbers";
import { useFlows, type Flow } from "@/lib/routing";
import { describeUsage } from "@/lib/routing/descriptions";
import { TEMPLATE_NAMES, type TemplateName } from "@/lib/routing/templates";

import { NEW_FLOW_ID } from "./flow-editor-screen";
import { STEP_APPEARANCES } from "./step-appearance";

const TEMPLATE_APPEARANCES: Record<TemplateName, { icon: IconName; tone: Tone }> = {
  businessHours: STEP_APPEARANCES.hours,
  phoneMenu: STEP_APPEARANCES.ivr,
  ringInOrder: STEP_APPEARANCES.traversal,
  ringEveryone: STEP_APPEARANCES.ringGroup,
  blank: { icon: "add", tone: "neutral" },
};

function FlowList({ flows }: { flows: Flow[] }): ReactElement {
  const { t } = useTranslation("routing");
  const router = useRouter();
  const { country } = useWorkspace();
  const { data: numbers = [] } = useActiveNumbers();
  const unroutedLabels = numbers
    .filter((number) => !flows.some((flow) => flow.numberIds.includes(number.id)))
    .map((number) => number.label);

  return (
    <SettingsGroup
      title={t("list.flows")}
      footer={
        unroutedLabels.length > 0
          ? t("list.defaultRouting", {
              count: unroutedLabels.length,
              numbers: formatList(unroutedLabels),
            })
          : undefined
      }
    >
      {flows.map((flow) => (
        <SettingsRow
          key={flow.id}
          icon="routing"
          tone={flow.numberIds.length > 0 ? "violet" : "neutral"}
          label={flow.name}
          detail={describeUsage(
            numbers.filter((number) => flow.numberIds.includes(number.id)),
            country,
          )}
          onPress={() => router.push(`/settings/routing/${flow.id}`)}
        />
      ))}
    </SettingsGroup>
  );
}

export function FlowListScreen(): ReactElement {
  const { t } = useTranslation("routing");
  const router = useRouter();
  const flowsQuery = useFlows();
  const openStatusLabel = useOpenStatusLabel();
  const refreshProps = usePullToRefresh(flowsQuery.refetch);
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);

  const templateRows = TEMPLATE_NAMES.map((templateName) => ({
    ...TEMPLATE_APPEARANCES[templateName],
    label: t(`templates.${templateName}.title`),
    detail: t(`templates.${templateName}.description`),
    onPress: () => router.push(`/settings/routing/${NEW_FLOW_ID}?template=${templateName}`),
  }));

  const header = (
    <DetailHeader title={t("title")} backHref="/settings">
      <IconButton
        icon="add"
        variant="primary"
        label={t("list.new")}
        onPress={() => setIsChoosingTemplate(true)}
      />
    </DetailHeader>
  );

  return (
    <Screen isScrollable header={header} {...refreshProps}>
      <QueryState
        query={flowsQuery}
        skeleton={<SettingsGroupSkeleton />}
        isEmpty={(flows) => flows.length === 0}
        empty={
          <>
            <EmptyState
              icon="routing"
              tone="violet"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
              className="grow-0 pb-1 pt-2"
            />
            <SettingsGroup title={t("list.startWith")}>
              {templateRows.map((row) => (
                <SettingsRow key={row.label} {...row} />
              ))}
            </SettingsGroup>
          </>
        }
      >
        {(flows) => <FlowList flows={flows} />}
      </QueryState>
      <SettingsGroup title={t("list.shared")}>
        <SettingsRow
          icon="clock"
          tone="warning"
          label={t("list.hours")}
          detail={openStatusLabel}
          onPress={() => router.push("/settings/hours")}
        />
        <SettingsRow
          icon="greeting"
          label={t("list.greetings")}
          detail={t("list.greetingsDetail")}
          onPress={() => router.push("/settings/greetings")}
        />
      </SettingsGroup>
      <OptionSheet
        isOpen={isChoosingTemplate}
        title={t("list.new")}
        options={templateRows}
        onClose={() => setIsChoosingTemplate(false)}
      />
    </Screen>
  );
}
