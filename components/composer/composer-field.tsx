import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, TextInput, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";
import { openAppSettings } from "@/lib/platform/app-settings";
import {
  countCharacters,
  findDraftProblem,
  isDraftEmpty,
  MAX_CHARACTERS,
} from "@/lib/threads/draft-validation";
import { type Draft, updateDraft, useDraft } from "@/lib/threads/drafts";
import { reportTyping } from "@/lib/threads/typing";

import { AttachSheet } from "./attach-sheet";
import { DraftPictures } from "./draft-pictures";
import { getKeyboardProps } from "./keyboard-props";
import { type ComposerErrorCode, type ComposerOptions, useComposer } from "./use-composer";

const BUTTON_SIZE = 40;
/** The character count appears this close to the limit. */
const COUNTER_MARGIN = 200;

function DraftStatus({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation("thread");
  const problem = findDraftProblem(draft);
  const count = countCharacters(draft.body);
  const max = MAX_CHARACTERS[draft.type];
  return (
    <>
      <FieldError message={problem && t(`composer.problems.${problem}`, { max })} />
      {count > max - COUNTER_MARGIN && (
        <Text
          variant="caption"
          color={count > max ? "danger-text" : "muted"}
          isTabular
          className="text-right"
        >
          {t("composer.characterCount", { count, max })}
        </Text>
      )}
    </>
  );
}

function ComposerError({ code }: { code: ComposerErrorCode }): ReactElement {
  const { t } = useTranslation("thread");
  const message = t(`composer.errors.${code}`);
  if (code !== "camera_permission_denied") return <FieldError message={message} />;
  const action = { label: t("composer.openSettings"), onPress: openAppSettings };
  return <Banner icon="camera" message={message} action={action} />;
}

export function ComposerField({
  threadId,
  ...options
}: ComposerOptions & { threadId?: string }): ReactElement {
  const { t } = useTranslation("thread");
  const colors = useThemeColors();
  const draft = useDraft(options.draftKey);
  const { errorCode, isSending, submitDraft, addPictures, removePicture } = useComposer(options);
  const [isAttachMenuOpen, setIsAttachMenuOpen] = useState(false);
  const isNote = draft.type === "note";
  const isEmpty = isDraftEmpty(draft);
  const placeholder = t(`composer.placeholder.${draft.type}`);

  function changeBody(body: string): void {
    updateDraft(options.draftKey, { body });
    if (threadId && body !== "") reportTyping(threadId);
  }

  return (
    <>
      {draft.pictures.length > 0 && (
        <DraftPictures pictures={draft.pictures} onRemove={removePicture} />
      )}
      {errorCode && <ComposerError code={errorCode} />}
      <DraftStatus draft={draft} />
      <View className="flex-row items-end gap-2">
        {!isNote && (
          <IconButton
            icon="add"
            variant="tinted"
            tone="neutral"
            size={BUTTON_SIZE}
            label={t("composer.attach")}
            onPress={() => setIsAttachMenuOpen(true)}
            className="mb-0.5"
          />
        )}
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          cursorColor={colors["primary-text"]}
          textAlignVertical="center"
          value={draft.body}
          onChangeText={changeBody}
          className={joinClassNames(
            "max-h-36 min-h-11 min-w-0 flex-1 rounded-field border px-3.5 py-[11px] text-[16px] leading-5 text-foreground web:font-system web:[field-sizing:content]",
            isNote
              ? "border-warning-text bg-warning-tint"
              : "border-input-border focus:border-primary-text",
          )}
          {...getKeyboardProps(draft.body, () => void submitDraft())}
        />
        {isSending && draft.pictures.length > 0 ? (
          <ActivityIndicator
            aria-label={t("message.sending")}
            color={colors["primary-text"]}
            className="mb-0.5 size-10"
          />
        ) : (
          <IconButton
            icon="send"
            variant={isEmpty ? "tinted" : "primary"}
            tone="neutral"
            size={BUTTON_SIZE}
            label={t(`composer.send.${draft.type}`)}
            disabled={isEmpty}
            onPress={() => void submitDraft()}
            className="mb-0.5 opacity-100"
          />
        )}
      </View>
      {isAttachMenuOpen && (
        <AttachSheet onChoose={addPictures} onClose={() => setIsAttachMenuOpen(false)} />
      )}
    </>
  );
}
