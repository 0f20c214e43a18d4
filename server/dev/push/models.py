from django.db import models


class SentPush(models.Model):
    token = models.CharField(db_index=True)
    title = models.CharField(null=True)
    body = models.CharField(null=True)
    badge_count = models.PositiveIntegerField(null=True)
    data = models.JSONField()
