import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SettingsRow } from "@/components/ui/settings-row";
import { Text } from "@/components/ui/text";
import { useCurrentUser, useIsAdmin, useWorkspace } from "@/lib/auth";
import { joinClassNames } from "@/lib/class-names";
import { dismissFirstRun, useFirstRunProgress, useIsFirstRunDismissed } from "@/lib/first-run";
import { formatPhoneNumber } from "@/lib/format/phone-number";

/** A number, a teammate and a call. The Inbox's empty state offers the number. */
const STEP_COUNT = 3;

interface GuideProps {
  className?: string;
}

function GuideCard({ className }: GuideProps): ReactNode {
  const { t } = useTranslation("shell", { keyPrefix: "firstRun" });
  const userId = useCurrentUser().id;
  const { country } = useWorkspace();
  const progress = useFirstRunProgress();
  const doneCount = [progress, progress?.hasTeammate, progress?.hasCall].filter(Boolean).length;
  const isComplete = doneCount === STEP_COUNT;

  useEffect(() => {
    if (isComplete) dismissFirstRun(userId);
  }, [isComplete, userId]);

  if (!progress || isComplete) return null;
  const progressLabel = t("progress", { doneCount, stepCount: STEP_COUNT });
  return (
    <Card className={joinClassNames("overflow-hidden border-control-border p-0", className)}>
      <View className="flex-row items-center pl-4 pr-1 pt-2">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="rowTitle">
            {t("title")}
          </Text>
          <Text variant="caption" color="muted">
            {progressLabel}
          </Text>
        </View>
        <IconButton
          icon="close"
          tone="neutral"
          label={t("dismiss")}
          onPress={() => dismissFirstRun(userId)}
        />
      </View>
      <View className="px-4 pb-1 pt-2">
        <ProgressBar label={progressLabel} value={doneCount / STEP_COUNT} />
      </View>
      {progress.hasTeammate ? (
        <SettingsRow
          icon="call"
          tone="success"
          label={t("call.label")}
          detail={t("call.detail", { number: formatPhoneNumber(progress.e164, country) })}
          onPress={() => router.navigate("/keypad")}
        />
      ) : (
        <SettingsRow
          icon="group-add"
          label={t("teammate.label")}
          detail={t("teammate.detail")}
          onPress={() => router.push("/settings/team")}
        />
      )}
    </Card>
  );
}

/** Shows a new admin the next step, from the first number to a teammate and a call. */
export function FirstRunGuide({ className }: GuideProps): ReactNode {
  const isAdmin = useIsAdmin();
  const isDismissed = useIsFirstRunDismissed();
  return isAdmin && !isDismissed ? <GuideCard className={className} /> : null;
}
