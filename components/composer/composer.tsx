import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PrivateNoteLabel } from "@/components/thread/note-card";
import { RestrictionNotice } from "@/components/thread/restriction-notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Select } from "@/components/ui/select";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useActiveNumbers } from "@/lib/numbers";
import { type DraftType, updateDraft, useDraft } from "@/lib/threads/drafts";
import type { Thread } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { ComposerField } from "./composer-field";
import type { ComposerOptions } from "./use-composer";

const DRAFT_TYPES: DraftType[] = ["message", "note"];

interface FromNumberPickerProps {
  numberId: string;
  onChangeNumber: (numberId: string) => void;
}

interface ComposerProps extends ComposerOptions, FromNumberPickerProps {
  /** Absent in a new thread, which cannot have notes yet. */
  thread?: Thread;
}

function FromNumberPicker({
  numberId,
  onChangeNumber,
}: FromNumberPickerProps): ReactElement | null {
  const { t } = useTranslation("thread");
  const { formatAddress } = useThreadLabels();
  const isWideLayout = useIsWideLayout();
  const { data: numbers } = useActiveNumbers();
  if (!numbers) return null;

  return (
    <Select
      variant="inline"
      label={t("composer.fromLabel")}
      prefix={t("composer.from")}
      options={numbers.map(({ id, label, e164 }) => ({
        value: id,
        label,
        detail: formatAddress(e164),
      }))}
      value={numberId}
      onChange={(value) => value !== numberId && onChangeNumber(value)}
      isDetailHidden={!isWideLayout}
    />
  );
}

export function Composer({
  thread,
  numberId,
  onChangeNumber,
  ...options
}: ComposerProps): ReactElement {
  const { t } = useTranslation("thread");
  const { type: draftType } = useDraft(options.draftKey);
  const restriction = thread?.sendRestriction;
  const notice = restriction && (
    <RestrictionNotice restriction={restriction} counterparts={thread.counterparts} />
  );
  if (restriction === "number_released") return <View className="p-4">{notice}</View>;

  return (
    <View className="gap-1.5 px-4 pb-3 pt-2">
      <View className="min-h-8 flex-row items-center justify-between gap-2">
        <View className="shrink flex-row">
          {draftType === "note" && <PrivateNoteLabel />}
          {draftType === "message" && !restriction && (
            <FromNumberPicker numberId={numberId} onChangeNumber={onChangeNumber} />
          )}
        </View>
        {thread && (
          <SegmentedControl
            size="compact"
            label={t("composer.typeLabel")}
            options={DRAFT_TYPES.map((value) => ({ value, label: t(`composer.types.${value}`) }))}
            value={draftType}
            onChange={(type) => updateDraft(options.draftKey, { type })}
          />
        )}
      </View>
      {notice && draftType === "message" ? (
        notice
      ) : (
        <ComposerField threadId={thread?.id} {...options} />
      )}
    </View>
  );
}
