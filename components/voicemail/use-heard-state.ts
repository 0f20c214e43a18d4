import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth";
import type { Call, Voicemail } from "@/lib/calls/types";
import { formatList } from "@/lib/format/name";
import { useMemberShortName } from "@/lib/members";
import { subscribeToPlaybackFinish } from "@/lib/playback/playback-store";
import { useSetVoicemailHeard } from "@/lib/voicemail/queries";

interface HeardState {
  isHeard: boolean;
  isSaving: boolean;
  toggleHeard: () => void;
}

export function useHeardState({ id: callId, voicemail }: Call): HeardState {
  const { id: userId } = useCurrentUser();
  const { mutate, isPending } = useSetVoicemailHeard();
  const isHeard = voicemail?.heardBy.includes(userId) ?? false;
  return {
    isHeard,
    isSaving: isPending,
    toggleHeard: () => mutate({ callId, isHeard: !isHeard }, { onError: showErrorToast }),
  };
}

/** "Heard by Dana and Alex", or null if no member has heard it. */
export function useHeardByText({ heardBy }: Voicemail): string | null {
  const { t } = useTranslation("voicemail");
  const getMemberShortName = useMemberShortName();
  if (heardBy.length === 0) return null;
  return t("heardBy", { names: formatList(heardBy.map(getMemberShortName)) });
}

/** Marks the call's voicemail as heard when it has played to its end. */
export function useMarkHeardOnFinish({ id: callId, voicemail }: Call): void {
  const { id: userId } = useCurrentUser();
  const { mutate } = useSetVoicemailHeard();
  const unheardMediaKey = voicemail?.heardBy.includes(userId) ? undefined : voicemail?.mediaKey;

  useEffect(() => {
    if (!unheardMediaKey) return undefined;
    return subscribeToPlaybackFinish({ mediaKey: unheardMediaKey }, () =>
      mutate({ callId, isHeard: true }),
    );
  }, [callId, mutate, unheardMediaKey]);
}
