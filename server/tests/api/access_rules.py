"""Who may call each operation and receive each event. A new one fails the tests until it is listed."""

from enum import Enum, auto


class Rule(Enum):
    PUBLIC = auto()
    SYNC_KEY = auto()
    INVITEE = auto()
    MEMBER = auto()
    MEMBER_WITH_ID = auto()
    ADMIN = auto()
    ADMIN_WITH_ID = auto()
    NUMBER = auto()


OPERATIONS_BY_RULE = {
    Rule.PUBLIC: "getHealth getReadiness requestSignInCode verifySignInCode",
    Rule.SYNC_KEY: "deleteExternalContact listContactChanges upsertExternalContact",
    # These act on the caller's own account or workspace, and list only what the caller may see.
    Rule.MEMBER: """
        blockAddress countUnheardVoicemails createContact createWorkspace deleteAccount exportContacts
        getCurrentUser getNotificationSettings getUnreadCounts importAddressBook importContactFile listBlocks
        listCalls listContacts listMembers listNumbers listReceivedInvites listThreads lookUpContact
        markVoicemailsHeard
        registerDeviceToken search signOut unblockAddress updateNotificationSettings updateProfile uploadMedia
    """,
    Rule.MEMBER_WITH_ID: "deleteContact getContact updateContact",
    Rule.INVITEE: "acceptInvite",
    Rule.ADMIN: """
        buyNumber createFlow createInvite createSyncKey deleteWorkspace exportAnalytics getAnalytics
        getBuiltInGreeting getHours listAvailableNumbers listFlows listGreetings listInvites listSyncKeys
        createGreeting replaceHours updateWorkspace
    """,
    Rule.ADMIN_WITH_ID: """
        deleteFlow deleteGreeting deleteRecording getFlow getGreeting listMemberFlows
        releaseNumber removeMember replaceFlow resendInvite revokeInvite revokeSyncKey testFlow updateFlow
        updateGreeting updateMember updateNumber
    """,
    Rule.NUMBER: """
        answerCall cancelTransfer completeTransfer createNote createTransfer declineCall deleteNote getCall
        getMedia getThread hangUpCall holdCall listThreadItems openThread placeCall resumeCall retryMessage
        retrySummary retryTranscript sendAddressedMessage sendMessage setRecording setVoicemailHeard
        createCallNote listCallNotes updateNote updateThread
    """,
}
RULE_BY_OPERATION = {name: rule for rule, names in OPERATIONS_BY_RULE.items() for name in names.split()}

ROUTES_OUTSIDE_SCHEMA = {"/api/carrier/mm7", "/api/greetings/audio/{key}/{signature}.wav"}
"""The carrier's credentials and a signature protect these; the gateway and routing tests check them."""

# The status of each refusal, by rule. A rule that is absent allows the request.
UNAUTHENTICATED = {rule: 401 for rule in Rule if rule != Rule.PUBLIC}
REFUSALS_BY_CALLER = {
    "admin": {Rule.SYNC_KEY: 401, Rule.INVITEE: 404},
    "anonymous": UNAUTHENTICATED,
    "removed member": UNAUTHENTICATED,
    "contacts key": {rule: 401 for rule in UNAUTHENTICATED if rule != Rule.SYNC_KEY},
    "foreign admin": {
        Rule.SYNC_KEY: 401,
        Rule.INVITEE: 404,
        Rule.MEMBER_WITH_ID: 404,
        Rule.ADMIN_WITH_ID: 404,
        Rule.NUMBER: 404,
    },
    "unshared member": {
        Rule.SYNC_KEY: 401,
        Rule.INVITEE: 404,
        Rule.ADMIN: 403,
        Rule.ADMIN_WITH_ID: 403,
        Rule.NUMBER: 403,
    },
}

WORKSPACE_EVENTS = {"access:changed", "contacts:changed", "member:updated", "workspace:updated"}
"""Any member of the workspace may receive these."""

NUMBER_EVENTS = {
    "call:answered",
    "call:ended",
    "call:ringing",
    "call:updated",
    "invites:changed",
    "message:new",
    "message:status",
    "note:deleted",
    "note:new",
    "note:updated",
    "notification:new",
    "number:updated",
    "routing:changed",
    "summary:ready",
    "thread:assigned",
    "thread:updated",
    "transcript:ready",
    "transfer:new",
    "typing:changed",
    "voicemails:heard",
}
"""Only admins and the members who share the number may receive these."""
