import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, TextInput, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { useContactByNumber } from "@/lib/contacts";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import type { Recipients } from "./use-recipients";

function RecipientChip({ e164, onRemove }: { e164: string; onRemove: () => void }): ReactElement {
  const { formatAddress } = useThreadLabels();
  const contact = useContactByNumber(e164);
  return <Chip isSelected label={contact?.name ?? formatAddress(e164)} onRemove={onRemove} />;
}

export function RecipientField({ recipients }: { recipients: Recipients }): ReactElement {
  const { t } = useTranslation("thread");
  const colors = useThemeColors();
  const { e164s, text, problem, changeText, addRecipient, removeRecipient } = recipients;

  return (
    <View className="border-b border-border bg-surface">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="max-h-44 grow-0"
        contentContainerClassName="flex-row flex-wrap items-center gap-x-2 gap-y-1.5 px-4 py-2"
      >
        <Text color="muted" aria-hidden>
          {t("new.to")}
        </Text>
        {e164s.map((e164) => (
          <RecipientChip key={e164} e164={e164} onRemove={() => removeRecipient(e164)} />
        ))}
        <TextInput
          aria-label={t("new.to")}
          aria-invalid={problem !== null}
          placeholder={t(e164s.length === 0 ? "new.placeholder" : "new.addAnother")}
          placeholderTextColor={colors.muted}
          cursorColor={colors["primary-text"]}
          autoFocus={e164s.length === 0}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => addRecipient()}
          className="min-h-9 w-32 grow p-0 text-[16px] text-foreground web:font-system"
        />
      </ScrollView>
      {problem && (
        <View className="px-4 pb-2">
          <FieldError message={t(`new.errors.${problem}`)} />
        </View>
      )}
    </View>
  );
}
