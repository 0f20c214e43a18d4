from django.urls import path

from ringfolk.team.views import account, invites, members, numbers, workspaces

urlpatterns = [
    path("auth/sign-out", account.SignOutView.as_view()),
    path("me", account.CurrentUserView.as_view()),
    path("me/invites", invites.ReceivedInviteListView.as_view()),
    path("workspaces", workspaces.WorkspaceListView.as_view()),
    path("workspace", workspaces.CurrentWorkspaceView.as_view()),
    path("invites", invites.InviteListView.as_view()),
    path("invites/accept", invites.InviteAcceptView.as_view()),
    path("invites/<uuid:invite_id>", invites.InviteDetailView.as_view()),
    path("invites/<uuid:invite_id>/resend", invites.InviteResendView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/<uuid:member_id>", members.MemberDetailView.as_view()),
    path("members/<uuid:member_id>/flows", members.MemberFlowListView.as_view()),
    path("numbers", numbers.NumberListView.as_view()),
    path("numbers/available", numbers.AvailableNumberListView.as_view()),
    path("numbers/<uuid:number_id>", numbers.NumberDetailView.as_view()),
]
