import { type Href, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Divider } from "@/components/ui/divider";
import { FieldError } from "@/components/ui/field-error";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { getErrorMessage } from "@/lib/api";
import { useStartCall } from "@/lib/calls/use-start-call";
import { joinDetails } from "@/lib/format/text-direction";
import { useNumber } from "@/lib/numbers";
import { useSetBlocked } from "@/lib/threads/mutations";
import { canCallCounterpart, isPhoneNumber } from "@/lib/threads/thread-address";
import type { Counterpart, Thread } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { CounterpartAvatar } from "./counterpart-avatar";
import { copyWithToast } from "./copy-with-toast";
import { useThreadActions } from "./use-thread-actions";

interface ThreadDetailsSheetProps {
  thread: Thread;
  onClose: () => void;
}

interface CounterpartDetailsProps extends ThreadDetailsSheetProps {
  counterpart: Counterpart;
  onToggleBlock: () => void;
}

export function getContactHref({ contactId, address }: Counterpart): Href {
  return contactId
    ? { pathname: "/contacts/[id]", params: { id: contactId } }
    : { pathname: "/contacts/new", params: { number: address } };
}

function CounterpartDetails({
  thread,
  counterpart,
  onToggleBlock,
  onClose,
}: CounterpartDetailsProps): ReactElement {
  const { t } = useTranslation("thread");
  const router = useRouter();
  const startCall = useStartCall();
  const { formatAddress, getCounterpartName } = useThreadLabels();
  const { address, contactId, company, isBlocked, isOptedOut } = counterpart;
  const facts = [
    contactId ? formatAddress(address) : t("details.notInContacts"),
    company,
    isBlocked && t("details.blocked"),
    isOptedOut && t("details.unsubscribed"),
  ];

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <View className="pb-3">
      <SettingsRow
        label={getCounterpartName(counterpart)}
        detail={joinDetails(facts)}
        leading={<CounterpartAvatar counterparts={[counterpart]} size={44} />}
      />
      <View className="flex-row flex-wrap gap-2 px-4">
        {isPhoneNumber(address) && (
          <Button
            variant="secondary"
            size="small"
            icon={contactId ? "person" : "add"}
            label={t(contactId ? "details.viewContact" : "details.addContact")}
            onPress={() => closeAndRun(() => router.push(getContactHref(counterpart)))}
          />
        )}
        {thread.counterparts.length > 1 && canCallCounterpart(thread, counterpart) && (
          <Button
            variant="secondary"
            size="small"
            icon="call"
            label={t("actions.call")}
            onPress={() =>
              closeAndRun(() => startCall({ numberId: thread.numberId, toE164: address }))
            }
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="copy"
          label={t("details.copy")}
          aria-label={t("details.copyNumber")}
          onPress={() => closeAndRun(() => copyWithToast(address))}
        />
        <Button
          variant="secondary"
          size="small"
          icon="block"
          label={t(isBlocked ? "details.unblock" : "details.block")}
          aria-label={t(isBlocked ? "details.unblockNumber" : "details.blockNumber")}
          onPress={onToggleBlock}
        />
      </View>
    </View>
  );
}

export function ThreadDetailsSheet({ thread, onClose }: ThreadDetailsSheetProps): ReactElement {
  const { t } = useTranslation("thread");
  const { formatAddress, getCounterpartName } = useThreadLabels();
  const number = useNumber(thread.numberId);
  const { toggleRead } = useThreadActions(thread);
  const blocking = useSetBlocked();
  const [counterpartToBlock, setCounterpartToBlock] = useState<Counterpart | null>(null);
  const errorMessage = blocking.error && getErrorMessage(blocking.error);

  function toggleBlock(counterpart: Counterpart): void {
    if (counterpart.isBlocked) blocking.mutate({ address: counterpart.address, isBlocked: false });
    else setCounterpartToBlock(counterpart);
  }

  if (counterpartToBlock) {
    const { address } = counterpartToBlock;
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        title={t("details.blockTitle", { name: getCounterpartName(counterpartToBlock) })}
        message={t("details.blockMessage")}
        confirmLabel={t("details.block")}
        isLoading={blocking.isPending}
        errorMessage={errorMessage}
        onConfirm={() => blocking.mutate({ address, isBlocked: true }, { onSuccess: onClose })}
        onCancel={() => setCounterpartToBlock(null)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={t("details.title")}
      onClose={onClose}
      footer={errorMessage && <FieldError message={errorMessage} />}
      className="gap-1 px-1"
    >
      {thread.counterparts.map((counterpart) => (
        <CounterpartDetails
          key={counterpart.address}
          thread={thread}
          counterpart={counterpart}
          onToggleBlock={() => toggleBlock(counterpart)}
          onClose={onClose}
        />
      ))}
      <Divider />
      {number && (
        <SettingsRow
          icon="number"
          tone="neutral"
          label={number.label}
          detail={`${t("details.businessNumber")} · ${formatAddress(number.e164)}`}
        />
      )}
      <SettingsRow
        icon={toggleRead.icon}
        label={toggleRead.label}
        hasChevron={false}
        onPress={() => {
          onClose();
          toggleRead.onPress();
        }}
      />
    </Sheet>
  );
}
