import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { FieldError } from "@/components/ui/field-error";
import { FormTextField } from "@/components/ui/form-text-field";
import { QueryState } from "@/components/ui/query-state";
import { SettingsRow } from "@/components/ui/settings-row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import type { OnboardingForm } from "@/lib/auth/onboarding-form";
import { useAcceptInvite, useReceivedInvites } from "@/lib/auth/queries";

export function AcceptInviteForm({ form }: { form: OnboardingForm }): ReactNode {
  const { t } = useTranslation("auth", { keyPrefix: "onboarding" });
  const user = useCurrentUser();
  const invitesQuery = useReceivedInvites();
  const acceptInvite = useAcceptInvite();
  const { control, handleSubmit } = form;

  return (
    <QueryState
      query={invitesQuery}
      skeleton={<SkeletonRows rowCount={2} />}
      isEmpty={(invites) => invites.length === 0}
      empty={
        <EmptyState
          icon="mail"
          title={t("noInvitesTitle")}
          message={t("noInvites", { email: user.email })}
        />
      }
    >
      {(invites) => (
        <View className="gap-4">
          <FormTextField
            control={control}
            name="userName"
            label={t("userName")}
            hint={t("userNameHint")}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
          />
          {invites.map((invite) => (
            <Card key={invite.id} className="gap-3">
              <SettingsRow
                icon="business"
                label={invite.workspaceName}
                detail={t(`invitedBy.${invite.role}`, { name: invite.inviterName })}
                className="min-h-0 p-0"
              />
              <Button
                label={t("accept")}
                aria-label={t("acceptLabel", { workspace: invite.workspaceName })}
                isLoading={acceptInvite.isPending && acceptInvite.variables.inviteId === invite.id}
                onPress={handleSubmit(({ userName }) =>
                  acceptInvite.mutate({ userName, inviteId: invite.id }),
                )}
              />
            </Card>
          ))}
          <FieldError message={acceptInvite.error && getErrorMessage(acceptInvite.error)} />
        </View>
      )}
    </QueryState>
  );
}
