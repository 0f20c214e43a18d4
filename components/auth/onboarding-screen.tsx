import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeleteAccountDialog } from "@/components/settings/delete-account-dialog";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonRows } from "@/components/ui/skeleton";
import { signOut, useCurrentUser } from "@/lib/auth";
import { setOnboardingIntent, useOnboardingStore } from "@/lib/auth/onboarding";
import { useOnboardingForm } from "@/lib/auth/onboarding-form";
import { useCurrentUserRefresh, useReceivedInvites } from "@/lib/auth/queries";

import { AcceptInviteForm } from "./accept-invite-form";
import { AuthPage } from "./auth-page";
import { CreateWorkspaceForm } from "./create-workspace-form";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation("auth", { keyPrefix: "onboarding" });
  const user = useCurrentUser();
  const intent = useOnboardingStore((state) => state.intent);
  const form = useOnboardingForm(intent, user.name);
  const invitesQuery = useReceivedInvites();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useCurrentUserRefresh();

  // The default is chosen once, so that a later invite does not replace a half-filled form.
  useEffect(() => {
    if (intent || invitesQuery.isPending) return;
    const hasInvites = Boolean(invitesQuery.data?.length);
    setOnboardingIntent(hasInvites || !user.canCreateWorkspace ? "join" : "create");
  }, [intent, invitesQuery.isPending, invitesQuery.data, user.canCreateWorkspace]);

  useEffect(() => () => setOnboardingIntent(null), []);

  return (
    <AuthPage
      isTopAligned
      title={t("title")}
      intro={t("intro", { email: user.email })}
      footer={
        <View className="flex-row flex-wrap justify-center">
          <Button variant="text" label={t("signOut")} onPress={() => void signOut()} />
          <Button
            variant="dangerText"
            label={t("deleteAccount")}
            onPress={() => setIsDeleteOpen(true)}
          />
        </View>
      }
    >
      {intent ? (
        <SegmentedControl
          label={t("choice")}
          value={intent}
          onChange={setOnboardingIntent}
          options={[
            { value: "create", label: t("create") },
            { value: "join", label: t("join"), count: invitesQuery.data?.length },
          ]}
        />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      {intent === "create" && <CreateWorkspaceForm form={form} />}
      {intent === "join" && <AcceptInviteForm form={form} />}
      {isDeleteOpen && <DeleteAccountDialog onClose={() => setIsDeleteOpen(false)} />}
    </AuthPage>
  );
}
