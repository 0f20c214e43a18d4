import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayButton } from "@/components/player/play-button";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/lib/format/duration";
import {
  findEffectiveGreeting,
  getGreetingName,
  getGreetingSource,
  useGreetings,
  type GreetingKind,
} from "@/lib/greetings";
import { usePlayback } from "@/lib/playback/use-playback";

import { NewGreetingSheet } from "./new-greeting-sheet";

const DEFAULT_CHOICE = "default";

type GreetingFieldProps = {
  kind: GreetingKind;
  /** Null plays the workspace's default greeting of `kind`. */
  greetingId: string | null;
  /** Replaces the kind's suggested script. */
  script?: string;
  onChange: (greetingId: string | null) => void;
};

/** Chooses, previews or records the greeting of a routing step. */
export function GreetingField({
  kind,
  greetingId,
  script,
  onChange,
}: GreetingFieldProps): ReactElement {
  const { t } = useTranslation("greetings");
  const { data: greetings = [] } = useGreetings();
  const [isCreating, setIsCreating] = useState(false);
  const defaultGreeting = findEffectiveGreeting(greetings, kind, null);
  const effectiveGreeting = findEffectiveGreeting(greetings, kind, greetingId);
  const source = getGreetingSource(kind, effectiveGreeting);
  const { errorMessage } = usePlayback(source);

  const options = [
    defaultGreeting
      ? {
          value: DEFAULT_CHOICE,
          label: t("field.default", { name: getGreetingName(defaultGreeting) }),
        }
      : { value: DEFAULT_CHOICE, label: t(`kinds.${kind}.builtIn`) },
    ...greetings
      .filter((greeting) => greeting.kind === kind || greeting.id === greetingId)
      .map((greeting) => ({
        value: greeting.id,
        label: getGreetingName(greeting),
        detail: `· ${formatDuration(greeting.durationSec)}`,
      })),
  ];

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <Select
          variant="field"
          label={t("field.label")}
          className="flex-1"
          options={options}
          value={greetingId ?? DEFAULT_CHOICE}
          onChange={(choice) => onChange(choice === DEFAULT_CHOICE ? null : choice)}
        />
        <PlayButton source={source} name={t("field.playName")} size={48} />
      </View>
      <FieldError message={errorMessage} />
      {kind === "ivr" && !effectiveGreeting && (
        <Text variant="caption" color="warning-text">
          {t("field.menuHint")}
        </Text>
      )}
      <Button
        label={t("field.record")}
        icon="mic"
        variant="tinted"
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewGreetingSheet
          kind={kind}
          script={script}
          isDefault={false}
          onCreated={(greeting) => onChange(greeting.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
