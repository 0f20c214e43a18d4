import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { buildAudioTrack } from "@/components/player/audio-track";
import { Player } from "@/components/player/player";
import { Card } from "@/components/ui/card";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { VoicemailCards } from "@/components/voicemail/voicemail-cards";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { isUnavailableError } from "@/lib/api";
import { useIsAdmin } from "@/lib/auth";
import { useCall } from "@/lib/calls/queries";
import { formatDateTime } from "@/lib/format/date";

import { CallFactsCard } from "./call-facts-card";
import { CallNotes } from "./call-notes";
import { DeleteRecordingButton } from "./delete-recording-button";
import { RoutingPathCard } from "./routing-path-card";
import { SummaryCard, TranscriptCard } from "./speech-cards";

const SKELETON = (
  <SkeletonGroup className="gap-3">
    <Skeleton className="h-44 rounded-card" />
    <Skeleton className="h-28 rounded-card" />
    <Skeleton className="h-28 rounded-card" />
  </SkeletonGroup>
);

type CallDetailScreenProps = { callId: string; title: string };

/** Call detail and Voicemail detail. A transferred call can have a recording and a voicemail. */
export function CallDetailScreen({ callId, title }: CallDetailScreenProps): ReactElement {
  const { t } = useTranslation("calls");
  const isAdmin = useIsAdmin();
  const router = useRouter();
  const query = useCall(callId);
  const refreshProps = usePullToRefresh(query.refetch);
  const subtitle = query.data && formatDateTime(query.data.startedAt);

  if (isUnavailableError(query.error)) {
    return (
      <Screen isScrollable header={<DetailHeader title={title} />}>
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          action={{ label: t("unavailable.action"), onPress: () => router.dismissTo("/") }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      {...refreshProps}
      header={<DetailHeader title={title} subtitle={subtitle} />}
      className="gap-3"
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(call) => (
          <>
            <CallFactsCard call={call} />
            {call.voicemail && <VoicemailCards call={call} voicemail={call.voicemail} />}
            {call.recording && (
              <Card className="pb-3 pt-2">
                <Player name={t("recording.name")} {...buildAudioTrack(call.recording)} />
              </Card>
            )}
            <SummaryCard call={call} />
            {call.recording && (
              <TranscriptCard
                callId={callId}
                mediaKey={call.recording.mediaKey}
                transcribed={call}
              />
            )}
            <CallNotes call={call} />
            <RoutingPathCard call={call} />
            {isAdmin && call.recording && <DeleteRecordingButton callId={callId} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
