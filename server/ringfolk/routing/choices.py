from django.db import models


class StepType(models.TextChoices):
    HOURS = "hours"
    IVR = "ivr"
    RING_GROUP = "ringGroup"
    TRAVERSAL = "traversal"
    FORWARD = "forward"
    VOICEMAIL = "voicemail"


class GreetingKind(models.TextChoices):
    MAIN = "main"
    CLOSED = "closed"
    VOICEMAIL = "voicemail"
    IVR = "ivr"


class PathEntryType(models.TextChoices):
    """What happened to a call. Routing produces the first group, the call state machine the rest."""

    OPEN = "open"
    CLOSED = "closed"
    GREETING = "greeting"
    MENU = "menu"
    MENU_CHOICE = "menuChoice"
    MENU_INVALID = "menuInvalid"
    MENU_DEFAULT = "menuDefault"
    RANG = "rang"
    SKIPPED = "skipped"
    LIMIT_REACHED = "limitReached"
    NO_ANSWER = "noAnswer"
    VOICEMAIL = "voicemail"

    DECLINED = "declined"
    ANSWERED = "answered"
    CONNECTION_LOST = "connectionLost"
    TRANSFER_STARTED = "transferStarted"
    TRANSFERRED = "transferred"
    TRANSFER_RETURNED = "transferReturned"
