import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { useMarkVoicemailsHeard, useUnheardVoicemailCount } from "@/lib/voicemail/queries";

/** Counts the user's unheard voicemails and marks them heard at once. Hidden when there is none. */
export function UnheardBar({ numberId }: { numberId: string | null }): ReactElement | null {
  const { t } = useTranslation("voicemail");
  const count = useUnheardVoicemailCount(numberId);
  const markHeard = useMarkVoicemailsHeard(numberId);
  if (count === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 px-5 pb-3">
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4} className="shrink">
        {t("unheardCount", { count })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon="check"
        label={t("markAllHeard")}
        isLoading={markHeard.isPending}
        onPress={() => markHeard.mutate(undefined, { onError: showErrorToast })}
      />
    </View>
  );
}
