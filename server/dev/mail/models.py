from django.db import models
from django.utils import timezone


class SentMail(models.Model):
    to = models.CharField(db_index=True)
    subject = models.CharField()
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
