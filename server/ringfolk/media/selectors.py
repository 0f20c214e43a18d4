from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import ForbiddenError, NotFoundError
from ringfolk.media.models import Media, MediaKind
from ringfolk.numbers.selectors import require_number_access


def get_visible_media(user: User, key: str) -> Media:
    media = Media.objects.select_related("number").filter(key=key, workspace=get_workspace(user)).first()
    if media is None:
        raise NotFoundError("not_found", f"No media has key {key}.")
    if media.number is not None:
        require_number_access(user, media.number)
    elif not (user.is_admin if media.kind == MediaKind.GREETING else media.uploaded_by_id == user.id):
        raise ForbiddenError("forbidden", f"User {user.id} cannot read the {media.kind} with key {key}.")
    return media
