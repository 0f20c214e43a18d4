import re

from tests.helpers import JsonClient


def read_code(email):
    mails = JsonClient().get("/dev/mail", {"to": email.strip()}).json()["results"]
    return re.search(r"\b\d{6}\b", mails[0]["body"])[0]


def request_code(email):
    assert JsonClient().post("/api/auth/request", {"email": email}).status_code == 204
    return read_code(email)


def verify_code(email, code, **fields):
    return JsonClient().post("/api/auth/verify", {"email": email, "code": code, **fields})


def sign_in(email):
    return JsonClient(verify_code(email, request_code(email)).json()["token"])
