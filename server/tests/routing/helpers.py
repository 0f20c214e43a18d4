from io import BytesIO

import av
import numpy as np

EXTERNAL_E164 = "+19175550199"


def build_steps(*steps):
    """Build request steps, in order, from (id, type, config) tuples."""
    return [
        {"id": step_id, "order": order, "type": step_type, "config": config}
        for order, (step_id, step_type, config) in enumerate(steps)
    ]


def build_ring_group(step_id, *users, **config):
    return step_id, "ringGroup", {"userIds": [str(user.id) for user in users], **config}


def build_menu(step_id, targets_by_digit, **config):
    options = [{"digit": digit, "targetStep": target} for digit, target in targets_by_digit.items()]
    return step_id, "ivr", {"options": options, **config}


def post_flow(client, *steps, number=None, name="Front desk"):
    number_ids = [number.id] if number else []
    return client.post("/api/flows", {"name": name, "steps": build_steps(*steps), "numberIds": number_ids})


def create_flow(client, *steps, **options):
    response = post_flow(client, *steps, **options)
    assert response.status_code == 201, response.json()
    return response.json()


def put_hours(client, *intervals, holidays=(), timezone="America/New_York"):
    """Each interval is (day, open, close)."""
    weekly = [{"day": day, "open": opening, "close": closing} for day, opening, closing in intervals]
    return client.put("/api/hours", {"timezone": timezone, "weekly": weekly, "holidays": list(holidays)})


def encode_tone(container_format="wav", codec="pcm_s16le", *, seconds=1, sample_rate=48_000):
    """Return a stereo 440 Hz tone."""
    times = np.arange(seconds * sample_rate) / sample_rate
    samples = np.repeat((np.sin(2 * np.pi * 440 * times) * 12_000).astype(np.int16), 2)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], "s16", "stereo")
    frame.sample_rate = sample_rate
    file = BytesIO()
    with av.open(file, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout="stereo")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return file.getvalue()


def upload_audio(client, content):
    file = BytesIO(content)
    file.name = "greeting"
    return client.post("/api/media", {"file": file}, format="multipart").json()["key"]


def post_greeting(client, kind="voicemail", content=None, **fields):
    media_key = upload_audio(client, content or encode_tone())
    return client.post("/api/greetings", {"kind": kind, "mediaKey": media_key, **fields})
