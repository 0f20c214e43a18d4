"""The contract runs against the fakes and against the HTTP adapters, whose peer is a mock server."""

import json
import socket
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from io import BytesIO

import pytest

from dev.speech.fakes import FakeSummarizer, FakeTranscriber
from dev.speech.samples import BASEMENT_VOICEMAIL, load_wav
from ringfolk.gateways.speech import SpeechServiceError, TranscriptSegment
from ringfolk.gateways.speech_http import HttpSummarizer, HttpTranscriber, SpeechServer

TRANSCRIPTION = {
    "text": " Our basement drain is backing up.",
    "segments": [{"start": 0, "text": " Our basement"}],
}


def build_completion(content, finish_reason="stop"):
    return {
        "choices": [{"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}]
    }


class MockSpeechHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.requests.append(
            (self.path, self.headers, self.rfile.read(int(self.headers["Content-Length"])))
        )
        default_body = TRANSCRIPTION if "audio" in self.path else build_completion("A summary.")
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.body or default_body).encode())

    def log_message(self, *arguments):
        pass


@pytest.fixture
def peer():
    with ThreadingHTTPServer(("127.0.0.1", 0), MockSpeechHandler) as peer:
        peer.requests, peer.status, peer.body = [], 200, None
        threading.Thread(target=peer.serve_forever, args=[0.01]).start()
        yield peer
        peer.shutdown()


@pytest.fixture
def server(peer):
    url = f"http://127.0.0.1:{peer.server_port}/v1/"
    return SpeechServer(url=url, model="operator-model", api_key="key", timeout_seconds=30)


@pytest.fixture
def audio():
    return BytesIO(load_wav(BASEMENT_VOICEMAIL))


def get_sent_texts(peer):
    return [json.loads(body)["messages"][1]["content"] for _, _, body in peer.requests]


@pytest.mark.parametrize(
    "build_transcriber", [lambda _: FakeTranscriber(), HttpTranscriber], ids=["fake", "http"]
)
def test_transcriber_returns_text_with_times(server, audio, build_transcriber):
    transcript = build_transcriber(server).transcribe_audio(audio)

    assert transcript.text.startswith("Our basement drain")
    assert transcript.segments[0].start_sec == 0


@pytest.mark.parametrize(
    "build_summarizer", [lambda *_: FakeSummarizer(), HttpSummarizer], ids=["fake", "http"]
)
def test_summarizer_returns_a_sentence(server, build_summarizer):
    assert build_summarizer(server, 1000).summarize_text("The heater leaks.").endswith(".")


def test_transcription_request_has_the_audio_model_and_key(peer, server, audio):
    HttpTranscriber(server).transcribe_audio(audio)

    [(path, headers, body)] = peer.requests
    assert (path, headers["Authorization"]) == ("/v1/audio/transcriptions", "Bearer key")
    assert audio.getvalue() in body
    assert b"operator-model" in body


def test_transcript_without_segments_is_accepted(peer, server, audio):
    peer.body = {"text": "Hello"}

    assert HttpTranscriber(server).transcribe_audio(audio).segments == ()


def test_null_characters_are_removed(peer, server, audio):
    peer.body = {"text": "a\x00b", "segments": [{"start": 1.5, "text": "a\x00b"}]}

    transcript = HttpTranscriber(server).transcribe_audio(audio)

    assert (transcript.text, transcript.segments) == ("ab", (TranscriptSegment(1.5, "ab"),))


@pytest.mark.parametrize(
    ("status", "body"), [(500, None), (413, None), (200, {"error": "x"}), (200, {"text": "\ud800"})]
)
def test_unusable_transcription_response_is_an_error(peer, server, audio, status, body):
    peer.status, peer.body = status, body

    with pytest.raises(SpeechServiceError):
        HttpTranscriber(server).transcribe_audio(audio)


@pytest.mark.parametrize(
    "body",
    [{"choices": []}, build_completion(None), build_completion(" "), build_completion("Cut", "length")],
)
def test_refused_or_cut_summary_is_an_error(peer, server, body):
    peer.body = body

    with pytest.raises(SpeechServiceError):
        HttpSummarizer(server, 1000).summarize_text("The heater leaks.")


def test_server_that_never_responds_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = SpeechServer(
            url=f"http://127.0.0.1:{listener.getsockname()[1]}", model="m", timeout_seconds=0.05
        )

        with pytest.raises(SpeechServiceError, match="ReadTimeout"):
            HttpSummarizer(server, 1000).summarize_text("The heater leaks.")


def test_long_transcript_is_sent_whole_in_parts_and_merged(peer, server):
    text = " ".join(f"word{index}" for index in range(300))

    HttpSummarizer(server, 1000).summarize_text(text)

    *parts, merge_input = get_sent_texts(peer)
    assert " ".join(parts) == text
    assert max(len(part) for part in parts) <= 1000
    assert merge_input == "\n".join(["A summary."] * 3)


def test_summaries_that_do_not_shrink_are_an_error(peer, server):
    peer.body = build_completion("long " * 50)

    with pytest.raises(SpeechServiceError, match="not shorter"):
        HttpSummarizer(server, 100).summarize_text("word " * 50)
