"""A local MMSC. It shares neither its MIME code nor its XML library with the gateway."""

import base64
import re
import threading
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, HTTPServer
from xml.dom import minidom

from tests.gateways.messaging_contract import Submission

NAMESPACE = "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-6-MM7-1-4"
INBOUND_USERNAME, INBOUND_PASSWORD = "carrier", "inbound-secret"
INBOUND_AUTHORIZATION = (
    "Basic " + base64.b64encode(f"{INBOUND_USERNAME}:{INBOUND_PASSWORD}".encode()).decode()
)
MULTIPART_CONTENT_TYPE = 'multipart/related; boundary="outer"; type="text/xml"; start="<soap>"'


def build_envelope(body, transaction_id="transaction-1"):
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<env:Envelope xmlns:env="http://schemas.xmlsoap.org/soap/envelope/">
  <env:Header>
    <mm7:TransactionID xmlns:mm7="{NAMESPACE}" env:mustUnderstand="1">{transaction_id}</mm7:TransactionID>
  </env:Header>
  <env:Body>{body}</env:Body>
</env:Envelope>""".encode()


def build_operation(name, content):
    return f'<{name} xmlns="{NAMESPACE}"><MM7Version>6.8.0</MM7Version>{content}</{name}>'


def build_status(status_code):
    return f"<Status><StatusCode>{status_code}</StatusCode><StatusText>Text</StatusText></Status>"


def build_fault(status_code):
    detail = build_operation("RSErrorRsp", build_status(status_code))
    return build_envelope(
        f"<env:Fault><faultcode>env:Client</faultcode><detail>{detail}</detail></env:Fault>"
    )


def build_report(message_id, status, recipient="12125550142"):
    content = (
        f"<MessageID>{message_id}</MessageID><Recipient><Number>{recipient}</Number></Recipient>"
        f"<Sender><Number>12125550100</Number></Sender><MMStatus>{status}</MMStatus>"
    )
    return build_envelope(build_operation("DeliveryReportReq", content))


def join_parts(boundary, parts):
    """Each part is a pair of header text and content."""
    encoded_parts = (
        f"--{boundary}\r\n{headers}\r\n\r\n".encode() + content + b"\r\n" for headers, content in parts
    )
    return b"".join(encoded_parts) + f"--{boundary}--\r\n".encode()


def build_deliver_request(
    parts, *, sender="12125550142", to=("12125550100",), cc=(), subject="", transaction_id="transaction-1"
):
    """`parts` are pairs of content type and content. A SMIL part comes first, as phones send it."""
    to_numbers = "".join(f"<Number>{number}</Number>" for number in to)
    cc_numbers = "".join(f'<Number displayOnly="true">{number}</Number>' for number in cc)
    operation = build_operation(
        "DeliverReq",
        f"<Sender><Number>{sender}</Number></Sender>"
        f"<Recipients><To>{to_numbers}</To><Cc>{cc_numbers}</Cc></Recipients>"
        f"<TimeStamp>2027-03-15T12:30:00Z</TimeStamp><Subject>{subject}</Subject>"
        '<Content href="cid:content"/>',
    )
    content_parts = [
        (f"Content-Type: {content_type}\r\nContent-Transfer-Encoding: binary", content)
        for content_type, content in [("application/smil", b"<smil/>"), *parts]
    ]
    return join_parts(
        "outer",
        [
            ("Content-Type: text/xml\r\nContent-ID: <soap>", build_envelope(operation, transaction_id)),
            (
                'Content-Type: multipart/related; boundary="inner"\r\nContent-ID: <content>',
                join_parts("inner", content_parts),
            ),
        ],
    )


def split_parts(content_type, body):
    """Return the headers, by lowercase name, and the content of each part."""
    boundary = re.search(r'boundary="(.+?)"', content_type)[1]
    _, *raw_parts, epilogue = (b"\r\n" + body).split(f"\r\n--{boundary}".encode())
    assert epilogue.startswith(b"--")
    parts = []
    for raw_part in raw_parts:
        header_block, _, content = raw_part.partition(b"\r\n\r\n")
        header_lines = (line.split(": ", 1) for line in header_block.decode().strip().split("\r\n"))
        parts.append(({name.lower(): value for name, value in header_lines}, content))
    return parts


@dataclass(frozen=True)
class SubmitRequest:
    headers: Message
    body: bytes

    def parse_parts(self):
        (_, envelope), (content_headers, content) = split_parts(self.headers["Content-Type"], self.body)
        document = minidom.parseString(envelope)
        content_reference = document.getElementsByTagName("Content")[0].getAttribute("href")
        assert content_headers["content-id"] == f"<{content_reference.removeprefix('cid:')}>"
        return document, split_parts(content_headers["content-type"], content)

    def get_text(self, name):
        return self.parse_parts()[0].getElementsByTagNameNS(NAMESPACE, name)[0].firstChild.data

    def list_recipients(self):
        """Return each number with its displayOnly flag."""
        numbers = self.parse_parts()[0].getElementsByTagName("To")[0].childNodes
        return [(number.firstChild.data, number.getAttribute("displayOnly") == "true") for number in numbers]

    def build_submission(self):
        contents = [
            (headers["content-type"].split(";")[0], base64.b64decode(content))
            for headers, content in self.parse_parts()[1]
            if not headers["content-type"].startswith("application/smil")
        ]
        return Submission(
            from_e164=f"+{self.get_text('Number')}",
            to_addresses=tuple(
                f"+{number}" for number, is_display_only in self.list_recipients() if not is_display_only
            ),
            body="".join(content.decode() for mime, content in contents if mime == "text/plain"),
            attachment_contents=tuple(content for mime, content in contents if mime != "text/plain"),
        )


class SubmitHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        mmsc = self.server
        mmsc.requests.append(
            SubmitRequest(self.headers, self.rfile.read(int(self.headers["Content-Length"])))
        )
        acceptance = build_operation(
            "SubmitRsp", f"{build_status(1000)}<MessageID>mms-{len(mmsc.requests)}</MessageID>"
        )
        response = mmsc.responses.pop(0) if mmsc.responses else "accept"
        if response == "drop":
            return
        status_code, body = (200, build_envelope(acceptance)) if response == "accept" else response
        self.send_response(status_code)
        self.send_header("Content-Type", "text/xml; charset=utf-8")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *args):
        pass


class Mmsc(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SubmitHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/mm7"
        self.requests = []
        # For the next requests: "accept", "drop", or a pair of HTTP status and body.
        self.responses = []
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def list_submissions(self):
        return [request.build_submission() for request in self.requests]
