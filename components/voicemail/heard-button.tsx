import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Call } from "@/lib/calls/types";

import { useHeardState } from "./use-heard-state";

/** Marks the call's voicemail as heard or unheard. */
export function HeardButton({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation("voicemail");
  const { isHeard, isSaving, toggleHeard } = useHeardState(call);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={isHeard ? "undo" : "check"}
      label={t(isHeard ? "markUnheard" : "markHeard")}
      isLoading={isSaving}
      onPress={toggleHeard}
    />
  );
}
