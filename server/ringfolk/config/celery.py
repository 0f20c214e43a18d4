import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "ringfolk.config.production")

celery_app = Celery("ringfolk")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()
