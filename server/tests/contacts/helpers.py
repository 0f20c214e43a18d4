import json

from django.core.files.uploadedfile import SimpleUploadedFile


def post_contact(client, name="Maria Santos", e164s=("212-555-0142",), **fields):
    response = client.post("/api/contacts", {"name": name, "e164s": list(e164s), **fields})
    assert response.status_code == 201, response.json()
    return response.json()


def list_contacts(client, **query):
    return client.get("/api/contacts", query).json()["results"]


def list_names(client, **query):
    return [contact["name"] for contact in list_contacts(client, **query)]


def summarize_contacts(client):
    return [(contact["name"], contact["e164s"], contact["company"]) for contact in list_contacts(client)]


def import_file(client, content, *, dry_run=False, mapping=None):
    upload = SimpleUploadedFile("contacts.csv", content.encode() if isinstance(content, str) else content)
    data = {"file": upload, "dryRun": "true" if dry_run else "false"}
    if mapping is not None:
        data["mapping"] = json.dumps(mapping)
    return client.post("/api/contacts/import", data, format="multipart")


def get_skip_reasons(report):
    return [(skipped["row"], skipped["reason"]) for skipped in report["skippedRows"]]


def generate_e164s(count):
    """Return up to 100,000 distinct valid numbers."""
    return [f"+1212{550 + index // 10_000}{index % 10_000:04}" for index in range(count)]
