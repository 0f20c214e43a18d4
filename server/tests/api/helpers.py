from contextlib import contextmanager

import requests
import schemathesis
from django.db import transaction
from django.test import TestCase


@contextmanager
def roll_back_afterwards():
    """Run a request and its commit callbacks, then restore the database for the next request."""
    with transaction.atomic():
        with TestCase.captureOnCommitCallbacks(execute=True):
            yield
        transaction.set_rollback(True)


def validate_response(operation, response):
    """Raise unless a JSON response matches the schema that the OpenAPI file gives for its status."""
    if response.get("Content-Type") != "application/json":
        return
    request = requests.Request(operation.method, f"http://testserver{operation.path}").prepare()
    headers = {name.lower(): [value] for name, value in response.items()}
    operation.validate_response(
        schemathesis.Response(
            response.status_code, headers, response.content, request, elapsed=0, verify=False
        )
    )
