import type { CurrentUser, Workspace } from "@/lib/auth";
import type { Member } from "@/lib/members";
import type { Invite } from "@/lib/members/invites";
import type { BusinessNumber } from "@/lib/numbers";

export const WORKSPACE: Workspace = {
  id: "workspace-1",
  name: "Harbor Plumbing",
  country: "US",
  timezone: "America/New_York",
  createdAt: "2027-01-04T15:00:00Z",
};

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: "user-dana",
    email: "dana@harborplumbing.example",
    name: "Dana Whitfield",
    role: "member",
    status: "available",
    isRemoved: false,
    ...overrides,
  };
}

export const DANA = buildMember();
export const ALEX = buildMember({
  id: "user-alex",
  email: "alex@harborplumbing.example",
  name: "Alex Rivera",
  role: "admin",
});

/** Alex, the admin of Harbor Plumbing. */
export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    ...ALEX,
    workspaceId: WORKSPACE.id,
    workspace: WORKSPACE,
    canCreateWorkspace: true,
    ...overrides,
  };
}

export function buildNumber(overrides: Partial<BusinessNumber> = {}): BusinessNumber {
  return {
    id: "number-main",
    e164: "+12125550100",
    label: "Main",
    campaignTag: null,
    routingFlowId: null,
    recordingEnabled: false,
    recordEveryCall: false,
    autoReplyEnabled: false,
    autoReplyText: "Sorry we missed your call.",
    sharedWith: [ALEX.id, DANA.id],
    status: "active",
    workspaceId: WORKSPACE.id,
    createdAt: WORKSPACE.createdAt,
    ...overrides,
  };
}

export const MAIN_NUMBER = buildNumber();

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: "invite-1",
    email: "priya@harborplumbing.example",
    role: "member",
    numberIds: [],
    workspaceName: WORKSPACE.name,
    inviterName: ALEX.name,
    createdAt: WORKSPACE.createdAt,
    expiresAt: "2999-01-01T00:00:00Z",
    ...overrides,
  };
}
