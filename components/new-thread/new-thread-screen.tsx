import { useFocusEffect, useRouter } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Composer } from "@/components/composer/composer";
import { ThreadLayout } from "@/components/thread/thread-layout";
import { Timeline } from "@/components/thread/timeline";
import { TimelineList } from "@/components/thread/timeline-list";
import { UnavailableThread } from "@/components/thread/unavailable-thread";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useIsAdmin, useWorkspace } from "@/lib/auth";
import { type BusinessNumber, useActiveNumbers } from "@/lib/numbers";
import { useOutboxEntries } from "@/lib/outbox";
import { getNewThreadDraftKey, moveDraft } from "@/lib/threads/drafts";
import { useInboxFilterStore } from "@/lib/threads/inbox-filter-store";
import { useThreadByAddress } from "@/lib/threads/queries";
import type { Destination } from "@/lib/threads/send-draft";
import { getAddressKey } from "@/lib/threads/thread-address";
import { buildTimelineRows } from "@/lib/threads/timeline-rows";

import { RecipientField } from "./recipient-field";
import { RecipientSuggestions } from "./recipient-suggestions";
import { useRecipients } from "./use-recipients";

interface NewThreadScreenProps {
  initialNumberId?: string;
  initialAddresses: string[];
}

interface NewThreadFormProps {
  number: BusinessNumber;
  initialAddresses: string[];
  onChangeNumber: (numberId: string) => void;
}

function NewThreadForm({
  number,
  initialAddresses,
  onChangeNumber,
}: NewThreadFormProps): ReactElement {
  const { t } = useTranslation("thread");
  const router = useRouter();
  const { country } = useWorkspace();
  const recipients = useRecipients(initialAddresses, { country, ownE164: number.e164 });
  const address = { numberId: number.id, counterpartE164s: recipients.e164s };
  const hasRecipients = recipients.e164s.length > 0;
  const thread = useThreadByAddress(hasRecipients ? address : null);
  const entries = useOutboxEntries((entry) => getAddressKey(entry) === getAddressKey(address));
  const draftKey = getNewThreadDraftKey(initialAddresses);
  // With recipients from a link, such as a contact's Text button, there is nothing left to choose.
  const [isAddressFinal, setIsAddressFinal] = useState(initialAddresses.length > 0);

  const threadIdToOpen = isAddressFinal ? thread?.id : undefined;
  useFocusEffect(
    useCallback(() => {
      if (!threadIdToOpen) return;
      moveDraft(draftKey, threadIdToOpen);
      router.replace({ pathname: "/threads/[id]", params: { id: threadIdToOpen } });
    }, [draftKey, router, threadIdToOpen]),
  );

  function getDestination(): Destination | null {
    const counterpartE164s = recipients.addRecipient();
    return counterpartE164s && { threadId: null, numberId: number.id, counterpartE164s };
  }

  function renderContent(): ReactElement | null {
    if (recipients.text !== "" || !hasRecipients) {
      return <RecipientSuggestions text={recipients.text} onChoose={recipients.addRecipient} />;
    }
    if (thread) return <Timeline key={thread.id} thread={thread} />;
    if (entries.length === 0) return null;
    return <TimelineList rows={buildTimelineRows([], entries)} counterparts={[]} />;
  }

  return (
    <ThreadLayout
      header={<DetailHeader title={t("new.title")} isFullWidth />}
      composer={
        <Composer
          draftKey={draftKey}
          numberId={number.id}
          getDestination={getDestination}
          onChangeNumber={onChangeNumber}
          onQueued={() => setIsAddressFinal(true)}
        />
      }
    >
      <RecipientField recipients={recipients} />
      {renderContent()}
    </ThreadLayout>
  );
}

function NoNumberState(): ReactElement {
  const { t } = useTranslation(["thread", "inbox"]);
  const router = useRouter();
  const isAdmin = useIsAdmin();
  const getNumber = {
    label: t("inbox:empty.getNumber"),
    onPress: () => router.push("/settings/numbers/new"),
  };
  return (
    <EmptyState
      icon="number"
      title={t("new.noNumber.title")}
      message={t(isAdmin ? "new.noNumber.admin" : "new.noNumber.member")}
      action={isAdmin ? getNumber : undefined}
    />
  );
}

/** Needs no connection: the text is queued by address, and the thread opens once it exists. */
export function NewThreadScreen({
  initialNumberId,
  initialAddresses,
}: NewThreadScreenProps): ReactElement {
  const { t } = useTranslation("thread");
  const numbersQuery = useActiveNumbers();
  const filteredNumberId = useInboxFilterStore((state) => state.numberId);
  const [numberId, setNumberId] = useState(initialNumberId ?? filteredNumberId);
  const number = numbersQuery.data?.find(({ id }) => id === numberId) ?? numbersQuery.data?.[0];
  // A first text whose business number was unshared or released before it could be sent.
  const initialAddress = { numberId: initialNumberId ?? "", counterpartE164s: initialAddresses };
  const isInitialNumberActive = numbersQuery.data?.some(({ id }) => id === initialNumberId);
  const undeliverableEntries = useOutboxEntries(
    (entry) => !isInitialNumberActive && getAddressKey(entry) === getAddressKey(initialAddress),
  );

  if (number && undeliverableEntries.length === 0) {
    return (
      <NewThreadForm
        number={number}
        initialAddresses={initialAddresses}
        onChangeNumber={setNumberId}
      />
    );
  }
  return (
    <Screen header={<DetailHeader title={t("new.title")} />}>
      <QueryState query={numbersQuery}>
        {() =>
          undeliverableEntries.length > 0 ? (
            <UnavailableThread entries={undeliverableEntries} />
          ) : (
            <NoNumberState />
          )
        }
      </QueryState>
    </Screen>
  );
}
