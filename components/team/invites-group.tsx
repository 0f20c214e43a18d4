import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/icon-tile";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { joinDetails } from "@/lib/format/text-direction";
import { type Invite, useResendInvite, useRevokeInvite } from "@/lib/members/invites";
import { useActiveNumbers } from "@/lib/numbers";

function hasExpired(invite: Invite): boolean {
  return Date.parse(invite.expiresAt) <= Date.now();
}

export function InvitesGroup({ invites }: { invites: Invite[] }): ReactNode {
  const { t } = useTranslation("team");
  const numbers = useActiveNumbers().data ?? [];
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);

  function describeInvite(invite: Invite): string {
    if (hasExpired(invite)) return t("invites.expired");
    // An invite in a cache that an earlier version stored has no `numberIds`.
    const labels = numbers
      .filter(({ id }) => invite.numberIds?.includes(id))
      .map(({ label }) => label);
    return joinDetails([t(`invites.pending.${invite.role}`), labels.join(", ")]);
  }

  function reportResult(request: Promise<unknown>, successMessage: string): void {
    request.then(() => showToast(successMessage), showErrorToast);
  }

  if (invites.length === 0) return null;
  return (
    <>
      <SettingsGroup title={t("invites.title")} footer={t("invites.footer")}>
        {invites.map((invite) => (
          <SettingsRow
            key={invite.id}
            leading={<IconTile icon="mail" tone="neutral" shape="circle" size={40} />}
            label={invite.email}
            detail={describeInvite(invite)}
            onPress={() => setSelectedInvite(invite)}
          />
        ))}
      </SettingsGroup>
      {selectedInvite && (
        <OptionSheet
          isOpen
          title={selectedInvite.email}
          onClose={() => setSelectedInvite(null)}
          options={[
            {
              icon: "mail",
              label: t("invites.resend"),
              detail: t("invites.resendDetail"),
              onPress: () =>
                reportResult(
                  resendInvite.mutateAsync(selectedInvite.id),
                  t("invite.sent", { email: selectedInvite.email }),
                ),
            },
            {
              icon: "close",
              isDestructive: true,
              label: t("invites.revoke"),
              detail: t("invites.revokeDetail"),
              onPress: () =>
                reportResult(revokeInvite.mutateAsync(selectedInvite.id), t("invites.revoked")),
            },
          ]}
        />
      )}
    </>
  );
}
