import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/ui/detail-header";
import { EditorScreen } from "@/components/ui/editor-screen";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useEditableCopy } from "@/hooks/use-editable-copy";
import { getErrorMessage, hasErrorCode } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import {
  describeOpenStatus,
  getTimeZoneCity,
  getTimeZoneName,
  useHours,
  useSaveHours,
  type Hours,
  type Schedule,
} from "@/lib/hours";

import { Holidays } from "./holidays";
import { TimeZoneSheet } from "./time-zone-sheet";
import { UnusedHoursBanner } from "./unused-hours-banner";
import { WeeklyHours } from "./weekly-hours";

function OpenStatus({ hours }: { hours: Hours }): ReactElement {
  const { status, detail } = describeOpenStatus(hours);
  return (
    <>
      <Text weight="semibold" color={hours.isOpen ? "success-text" : "warning-text"}>
        {status}
      </Text>
      {detail && ` · ${detail}`}
    </>
  );
}

function HoursEditor({ hours }: { hours: Hours }): ReactElement {
  const { t } = useTranslation(["hours", "common", "ui"]);
  const { country } = useWorkspace();
  const { draft, isDirty, baseVersion, setDraft, markSaved } = useEditableCopy<Schedule>(
    {
      timezone: hours.timezone,
      weekly: hours.weekly,
      holidays: hours.holidays,
    },
    hours.version,
  );
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);
  const saveHours = useSaveHours();

  function saveDraft(version: string | undefined): void {
    saveHours.mutate(
      { ...draft, version },
      {
        onSuccess: (savedHours) => {
          markSaved(draft, savedHours.version);
          showToast(t("saved"));
        },
      },
    );
  }

  return (
    <EditorScreen
      title={t("title")}
      subtitle={isDirty ? t("unsaved") : <OpenStatus hours={hours} />}
      maxSubtitleLines={2}
      backHref="/settings"
      hasUnsavedChanges={isDirty}
      isSaving={saveHours.isPending}
      saveFailure={
        saveHours.error && {
          message: getErrorMessage(saveHours.error),
          action: hasErrorCode(saveHours.error, "stale_version")
            ? { label: t("ui:overwrite"), onPress: () => saveDraft(undefined) }
            : { label: t("common:retry"), onPress: () => saveDraft(baseVersion) },
        }
      }
      onSave={() => saveDraft(baseVersion)}
    >
      <UnusedHoursBanner />
      <SettingsGroup>
        <SettingsRow
          icon="globe"
          label={t("timeZone.title")}
          detail={`${getTimeZoneName(draft.timezone)} (${getTimeZoneCity(draft.timezone)})`}
          onPress={() => setIsChoosingTimeZone(true)}
        />
      </SettingsGroup>
      <WeeklyHours weekly={draft.weekly} onChange={(weekly) => setDraft({ ...draft, weekly })} />
      <Holidays
        holidays={draft.holidays}
        timeZone={draft.timezone}
        onChange={(holidays) => setDraft({ ...draft, holidays })}
      />
      {isChoosingTimeZone && (
        <TimeZoneSheet
          value={draft.timezone}
          country={country}
          onChange={(timezone) => setDraft({ ...draft, timezone })}
          onClose={() => setIsChoosingTimeZone(false)}
        />
      )}
    </EditorScreen>
  );
}

export function HoursScreen(): ReactElement {
  const { t } = useTranslation("hours");
  const hoursQuery = useHours();
  if (hoursQuery.data) return <HoursEditor hours={hoursQuery.data} />;

  return (
    <Screen isScrollable header={<DetailHeader title={t("title")} backHref="/settings" />}>
      {hoursQuery.error ? (
        <ErrorState
          message={getErrorMessage(hoursQuery.error)}
          onRetry={() => void hoursQuery.refetch()}
        />
      ) : (
        <SkeletonGroup className="gap-11">
          <Skeleton className="h-[60px] rounded-card" />
          <Skeleton className="h-[372px] rounded-card" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
