import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FormSheet } from "@/components/ui/form-sheet";
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_CHARACTERS } from "@/constants/message-limits";
import { getErrorMessage } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import { formatTime } from "@/lib/format/date";
import { joinDetails } from "@/lib/format/text-direction";
import { useDeleteNote, useEditNote } from "@/lib/threads/mutations";
import type { Note } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { copyWithToast } from "./copy-with-toast";
import { NoteCard } from "./note-card";

interface NoteDialogProps {
  note: Note;
  onClose: () => void;
}

function EditNoteSheet({ note, onClose }: NoteDialogProps): ReactElement {
  const { t } = useTranslation("thread");
  const [body, setBody] = useState(note.body);
  const edit = useEditNote(note.id);
  const saveButton = (
    <Button
      label={t("note.save")}
      disabled={body.trim() === ""}
      isLoading={edit.isPending}
      onPress={() => edit.mutate(body, { onSuccess: onClose })}
    />
  );
  return (
    <FormSheet
      isDirty={body !== note.body}
      title={t("note.edit")}
      onClose={onClose}
      footer={saveButton}
    >
      <TextField
        label={t("note.field")}
        isLabelHidden
        multiline
        autoFocus
        maxLength={MAX_NOTE_CHARACTERS}
        value={body}
        onChangeText={setBody}
        error={edit.error && getErrorMessage(edit.error)}
      />
    </FormSheet>
  );
}

function DeleteNoteDialog({ note, onClose }: NoteDialogProps): ReactElement {
  const { t } = useTranslation("thread");
  const deletion = useDeleteNote(note);
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("note.deleteTitle")}
      message={t("note.deleteMessage")}
      confirmLabel={t("note.delete")}
      isLoading={deletion.isPending}
      errorMessage={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function NoteItem({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation("thread");
  const { getMemberLabel } = useThreadLabels();
  const isAuthor = useCurrentUser().id === note.authorId;
  const [dialog, setDialog] = useState<"menu" | "edit" | "delete" | null>(null);
  const closeDialog = (): void => setDialog(null);

  const byline = [
    getMemberLabel(note.authorId),
    formatTime(note.createdAt),
    note.editedAt && t("note.edited"),
  ];
  const authorOptions: SheetOption[] = [
    { label: t("note.edit"), icon: "edit", onPress: () => setDialog("edit") },
    {
      label: t("note.delete"),
      icon: "delete",
      isDestructive: true,
      onPress: () => setDialog("delete"),
    },
  ];

  return (
    <>
      <NoteCard
        body={note.body}
        byline={joinDetails(byline)}
        onOpenMenu={() => setDialog("menu")}
      />
      {dialog === "menu" && (
        <OptionSheet
          isOpen
          title={t("note.options")}
          options={[
            { label: t("message.copy"), icon: "copy", onPress: () => copyWithToast(note.body) },
            ...(isAuthor ? authorOptions : []),
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog === "edit" && <EditNoteSheet note={note} onClose={closeDialog} />}
      {dialog === "delete" && <DeleteNoteDialog note={note} onClose={closeDialog} />}
    </>
  );
}
