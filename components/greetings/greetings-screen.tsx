import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayButton } from "@/components/player/play-button";
import { Badge } from "@/components/ui/badge";
import { DetailHeader } from "@/components/ui/detail-header";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { formatShortDate } from "@/lib/format/date";
import { formatDuration } from "@/lib/format/duration";
import {
  getGreetingName,
  getGreetingSource,
  useGreetings,
  type Greeting,
  type GreetingKind,
} from "@/lib/greetings";
import { usePlayback } from "@/lib/playback/use-playback";

import { EditGreetingSheet } from "./edit-greeting-sheet";
import { NewGreetingSheet } from "./new-greeting-sheet";

const GREETING_KINDS: GreetingKind[] = ["voicemail", "closed", "ivr", "main"];

type GreetingRowProps = { kind: GreetingKind; greeting?: Greeting; onPress?: () => void };

/** Without `greeting`, the row is the built-in greeting of `kind`. */
function GreetingRow({ kind, greeting, onPress }: GreetingRowProps): ReactElement {
  const { t } = useTranslation("greetings");
  const source = getGreetingSource(kind, greeting);
  const { errorMessage } = usePlayback(source);
  const detail = greeting
    ? `${formatDuration(greeting.durationSec)} · ${formatShortDate(greeting.createdAt)}`
    : t("builtInDetail");

  return (
    <View className="flex-row items-center pl-4">
      <PlayButton
        source={source}
        name={greeting ? getGreetingName(greeting) : t(`kinds.${kind}.builtIn`)}
      />
      <SettingsRow
        className="flex-1 pl-3"
        label={greeting ? getGreetingName(greeting) : t("builtIn")}
        detail={errorMessage ? <Text color="danger-text">{errorMessage}</Text> : detail}
        badge={(greeting?.isDefault ?? true) && <Badge label={t("default")} tone="success" />}
        onPress={onPress}
      />
    </View>
  );
}

export function GreetingsScreen(): ReactElement {
  const { t } = useTranslation("greetings");
  const greetingsQuery = useGreetings();
  const refreshProps = usePullToRefresh(greetingsQuery.refetch);
  const [newKind, setNewKind] = useState<GreetingKind | null>(null);
  const [editedGreeting, setEditedGreeting] = useState<Greeting | null>(null);

  function renderKind(kind: GreetingKind, greetings: Greeting[]): ReactElement {
    return (
      <SettingsGroup
        key={kind}
        title={t(`kinds.${kind}.section`)}
        footer={t(`kinds.${kind}.description`)}
        action={{
          label: t("add"),
          accessibilityLabel: t("addKind", { kind: t(`kinds.${kind}.title`) }),
          onPress: () => setNewKind(kind),
        }}
      >
        {!greetings.some((greeting) => greeting.isDefault) && <GreetingRow kind={kind} />}
        {greetings.map((greeting) => (
          <GreetingRow
            key={greeting.id}
            kind={kind}
            greeting={greeting}
            onPress={() => setEditedGreeting(greeting)}
          />
        ))}
      </SettingsGroup>
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader title={t("title")} subtitle={t("subtitle")} backHref="/settings/routing" />
      }
      className="gap-5"
      {...refreshProps}
    >
      <QueryState query={greetingsQuery} skeleton={<SettingsGroupSkeleton />}>
        {(greetings) =>
          GREETING_KINDS.map((kind) =>
            renderKind(
              kind,
              greetings.filter((greeting) => greeting.kind === kind),
            ),
          )
        }
      </QueryState>
      {newKind && (
        <NewGreetingSheet
          kind={newKind}
          isDefault
          onCreated={() => showToast(t("saved"))}
          onClose={() => setNewKind(null)}
        />
      )}
      {editedGreeting && (
        <EditGreetingSheet greeting={editedGreeting} onClose={() => setEditedGreeting(null)} />
      )}
    </Screen>
  );
}
