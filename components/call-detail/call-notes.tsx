import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoteCard } from "@/components/thread/note-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { getErrorMessage, type Schemas } from "@/lib/api";
import { useAddCallNote, useCallNotes } from "@/lib/calls/queries";
import type { Call } from "@/lib/calls/types";
import { formatListTimestamp } from "@/lib/format/date";
import { joinDetails } from "@/lib/format/text-direction";
import { useMemberShortName } from "@/lib/members";
import { useNumber } from "@/lib/numbers";

function CallNote({ note }: { note: Schemas["Note"] }): ReactElement {
  const authorName = useMemberShortName()(note.authorId);
  const byline = joinDetails([authorName, formatListTimestamp(note.createdAt)]);
  return <NoteCard body={note.body} byline={byline} />;
}

function NoteForm({ call, onClose }: { call: Call; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["calls", "common"]);
  const [clientId] = useState(randomUUID);
  const [body, setBody] = useState("");
  const addNote = useAddCallNote(call);
  const hasText = body.trim() !== "";
  const guardProps = useUnsavedChangesGuard(hasText);

  return (
    <Card className="gap-3">
      <TextField
        label={t("notes.field")}
        hint={t("notes.private")}
        error={addNote.error ? getErrorMessage(addNote.error) : undefined}
        value={body}
        onChangeText={setBody}
        multiline
        autoFocus
      />
      <View className="flex-row justify-end gap-2">
        <Button variant="secondary" size="small" label={t("common:cancel")} onPress={onClose} />
        <Button
          size="small"
          label={t("notes.save")}
          disabled={!hasText}
          isLoading={addNote.isPending}
          onPress={() => addNote.mutate({ clientId, body }, { onSuccess: onClose })}
        />
      </View>
      <ConfirmDialog {...guardProps} />
    </Card>
  );
}

export function CallNotes({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation(["calls", "common"]);
  const { data: notes, error, refetch } = useCallNotes(call);
  const [isWriting, setIsWriting] = useState(false);
  const canWrite = useNumber(call.numberId)?.status === "active" && !isWriting;
  const addAction = { label: t("notes.add"), onPress: () => setIsWriting(true) };

  return (
    <View className="gap-1.5">
      <SectionLabel label={t("notes.title")} action={canWrite ? addAction : undefined} />
      {notes?.map((note) => (
        <CallNote key={note.id} note={note} />
      ))}
      {notes?.length === 0 && !isWriting && (
        <Text variant="secondary" color="muted" className="px-1">
          {t("notes.empty")}
        </Text>
      )}
      {!notes && error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: () => void refetch() }}
        />
      )}
      {isWriting && <NoteForm call={call} onClose={() => setIsWriting(false)} />}
    </View>
  );
}
