# Importing the Celery app makes it the one that `shared_task` binds to.
from ringfolk.config.celery import celery_app

__all__ = ["celery_app"]
