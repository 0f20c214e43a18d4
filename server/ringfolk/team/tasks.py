from celery import shared_task

from ringfolk.accounts.models import Workspace
from ringfolk.core.tasks import enqueue_on_commit
from ringfolk.media.services import delete_workspace_media
from ringfolk.threads.models import Thread

THREAD_BATCH_SIZE = 200


@shared_task
def purge_workspace(workspace_id: str) -> None:
    """Delete a deleted workspace's rows and media. Batches keep memory use flat and locks short."""
    workspace = Workspace.objects.filter(id=workspace_id).exclude(deleted_at=None).first()
    if workspace is None:
        return
    threads = Thread.objects.filter(number__workspace=workspace)
    while thread_ids := list(threads.values_list("id", flat=True)[:THREAD_BATCH_SIZE]):
        Thread.objects.filter(id__in=thread_ids).delete()
    delete_workspace_media(workspace.id)
    workspace.delete()


def enqueue_pending_purges() -> None:
    for workspace_id in Workspace.objects.exclude(deleted_at=None).values_list("id", flat=True):
        enqueue_on_commit(purge_workspace, str(workspace_id), queue="speech")
