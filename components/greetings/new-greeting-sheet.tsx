import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayButton } from "@/components/player/play-button";
import { Waveform } from "@/components/player/waveform";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FieldError } from "@/components/ui/field-error";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage, hasErrorCode } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import {
  MAX_GREETING_BYTES,
  MAX_GREETING_NAME_LENGTH,
  MAX_GREETING_SEC,
  useCreateGreeting,
  type Greeting,
  type GreetingKind,
} from "@/lib/greetings";
import type { LocalFile } from "@/lib/media";
import { pickDocument } from "@/lib/platform/document-picker";
import { useVoiceRecorder, type Recording } from "@/lib/platform/voice-recorder";
import { usePlayback } from "@/lib/playback/use-playback";

import { RecorderPanel } from "./recorder-panel";

/** Stopping is asynchronous, and the server refuses audio that exceeds its limit. */
const MAX_RECORDING_SEC = MAX_GREETING_SEC - 1;

type PendingAudio = Recording | { file: LocalFile };

function AudioPreview({ audio }: { audio: PendingAudio }): ReactElement {
  const { t } = useTranslation("greetings");
  const source = { uri: audio.file.uri };
  const { errorMessage } = usePlayback(source);
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <PlayButton source={source} name={t("new.playName")} variant="primary" size={44} />
        <View className="flex-1">
          {"peaks" in audio ? (
            <Waveform source={source} durationSec={audio.durationSec} peaks={audio.peaks} />
          ) : (
            <Text variant="rowTitle" numberOfLines={2}>
              {audio.file.name}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={errorMessage} />
    </Card>
  );
}

type NewGreetingSheetProps = {
  kind: GreetingKind;
  script?: string;
  /** Whether the greeting becomes the workspace's default of its kind. */
  isDefault: boolean;
  onCreated: (greeting: Greeting) => void;
  onClose: () => void;
};

/** Records or picks audio, previews it, and saves it as a greeting. */
export function NewGreetingSheet({
  kind,
  script,
  isDefault,
  onCreated,
  onClose,
}: NewGreetingSheetProps): ReactElement {
  const { t } = useTranslation("greetings");
  const workspace = useWorkspace();
  const [audio, setAudio] = useState<PendingAudio | null>(null);
  const [name, setName] = useState("");
  const [pickerError, setPickerError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const recorder = useVoiceRecorder(MAX_RECORDING_SEC, setAudio);
  const createGreeting = useCreateGreeting();
  const hasUnsavedRecording =
    recorder.status === "recording" || (audio !== null && "peaks" in audio);

  async function pickFile(): Promise<void> {
    setPickerError(null);
    try {
      const file = await pickDocument(["audio/*"]);
      if (!file) return;
      if (file.byteCount > MAX_GREETING_BYTES) setPickerError(t("new.tooLarge"));
      else setAudio({ file });
    } catch {
      setPickerError(t("new.pickerFailed"));
    }
  }

  function saveGreeting(file: LocalFile): void {
    createGreeting.mutate(
      { kind, name: name.trim(), isDefault, file },
      {
        onSuccess: (greeting) => {
          onClose();
          onCreated(greeting);
        },
      },
    );
  }

  /** A file of unknown size passes the check in `pickFile`, so the server may still refuse it. */
  function describeSaveError(error: Error): string {
    return hasErrorCode(error, "payload_too_large") ? t("new.tooLarge") : getErrorMessage(error);
  }

  function discardAudio(): void {
    createGreeting.reset();
    setAudio(null);
  }

  const footer = audio && (
    <>
      <Button
        label={t("new.save")}
        isLoading={createGreeting.isPending}
        onPress={() => saveGreeting(audio.file)}
      />
      <Button
        label={t("new.startOver")}
        variant="text"
        disabled={createGreeting.isPending}
        onPress={discardAudio}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      title={t(`kinds.${kind}.title`)}
      footer={footer}
      onClose={hasUnsavedRecording ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {audio ? (
        <>
          <AudioPreview audio={audio} />
          <FieldError message={createGreeting.error && describeSaveError(createGreeting.error)} />
          <TextField
            label={t("name")}
            placeholder={t(`kinds.${kind}.title`)}
            maxLength={MAX_GREETING_NAME_LENGTH}
            value={name}
            onChangeText={setName}
          />
        </>
      ) : (
        <>
          <RecorderPanel
            recorder={recorder}
            script={script ?? t(`kinds.${kind}.script`, { business: workspace.name })}
            onUpload={() => void pickFile()}
          />
          <FieldError message={pickerError} />
        </>
      )}
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title={t("new.discardTitle")}
        message={t("new.discardMessage")}
        confirmLabel={t("new.discard")}
        cancelLabel={t("new.keep")}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
