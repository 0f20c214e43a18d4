import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth";
import { useUpdateThread } from "@/lib/threads/mutations";
import type { Thread } from "@/lib/threads/types";

export interface ThreadAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ThreadActions {
  toggleRead: ThreadAction;
  toggleDone: ThreadAction;
  assignThread: (assigneeId: string | null) => void;
}

/** These use the mutation's promise, because a row often unmounts before the response arrives. */
export function useThreadActions(thread: Thread): ThreadActions {
  const { t } = useTranslation("thread");
  const { mutateAsync: updateThread } = useUpdateThread();
  const isUnread = thread.unreadBy.includes(useCurrentUser().id);
  const isDone = thread.state === "done";

  async function toggleState(): Promise<void> {
    const changedThread = await updateThread({
      thread,
      changes: { state: isDone ? "open" : "done" },
    });
    const undoChange = (): void =>
      void updateThread({ thread: changedThread, changes: { state: thread.state } }).catch(
        showErrorToast,
      );
    showToast(t(isDone ? "actions.reopened" : "actions.markedDone"), {
      action: { label: t("actions.undo"), onPress: undoChange },
    });
  }

  return {
    toggleRead: {
      label: t(isUnread ? "actions.markRead" : "actions.markUnread"),
      icon: isUnread ? "check" : "unread",
      onPress: () =>
        void updateThread({ thread, changes: { isUnread: !isUnread } }).catch(showErrorToast),
    },
    toggleDone: {
      label: t(isDone ? "actions.reopen" : "actions.markDone"),
      icon: isDone ? "undo" : "check-circle",
      onPress: () => void toggleState().catch(showErrorToast),
    },
    assignThread: (assigneeId) =>
      void updateThread({ thread, changes: { assigneeId } }).catch(showErrorToast),
  };
}
