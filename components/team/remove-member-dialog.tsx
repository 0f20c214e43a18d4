import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { formatList } from "@/lib/format/name";
import type { Member } from "@/lib/members";
import { useRemoveMember } from "@/lib/members/mutations";
import { useMemberFlows } from "@/lib/members/queries";

interface RemoveMemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({ member, onClose }: RemoveMemberDialogProps): ReactNode {
  const { t } = useTranslation("team", { keyPrefix: "remove" });
  const flowsQuery = useMemberFlows(member.id);
  const removeMember = useRemoveMember(member);
  const flowNames = flowsQuery.data?.map(({ name }) => name) ?? [];
  const error = removeMember.error ?? flowsQuery.error;

  async function confirmRemoval(): Promise<void> {
    try {
      // The callbacks of `mutate` would not run: the member's removal unmounts this dialog.
      await removeMember.mutateAsync();
    } catch {
      return;
    }
    showToast(t("success", { name: member.name }));
    router.dismissTo("/settings/team");
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("title", { name: member.name })}
      message={t("message")}
      confirmLabel={t("label")}
      isConfirmDisabled={!flowsQuery.data}
      isLoading={removeMember.isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => void confirmRemoval()}
      onCancel={onClose}
    >
      {flowNames.length > 0 && (
        <Banner
          icon="routing"
          title={t("flowsTitle")}
          message={t("flows", { flows: formatList(flowNames) })}
          className="mt-1"
        />
      )}
    </ConfirmDialog>
  );
}
