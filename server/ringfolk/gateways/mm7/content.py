"""Builds the content of a SubmitReq: the attachments, the text and their SMIL presentation."""

import mimetypes
from collections.abc import Sequence
from email.message import MIMEPart
from xml.etree.ElementTree import Element, tostring

from ringfolk.gateways.messaging import OutboundMms
from ringfolk.gateways.mm7.soap import SMIL_MIME, add_element

SMIL_FILENAME = "presentation.smil"
SLIDE_DURATION = "5000ms"
# The element that plays each MIME main type. Any other part is attached without a slide.
SMIL_ELEMENTS_BY_MAINTYPE = {
    "image": ("img", {"region": "Image"}),
    "video": ("video", {"region": "Image"}),
    "audio": ("audio", {}),
}


def build_content(message: OutboundMms, content_id: str) -> MIMEPart:
    """The SMIL part is optional in TS 23.140, but Sinch requires it."""
    attachment_parts = [
        # The upload's own file name is omitted, because it is not meant for the customer.
        create_part(
            attachment.content,
            attachment.mime,
            f"attachment{index}{mimetypes.guess_extension(attachment.mime) or ''}",
        )
        for index, attachment in enumerate(message.attachments, start=1)
    ]
    text_parts = (
        [create_part(message.body.encode(), "text/plain", "text.txt", charset="utf-8")]
        if message.body
        else []
    )
    smil_part = create_part(build_smil(attachment_parts, text_parts), SMIL_MIME, SMIL_FILENAME)

    content = MIMEPart()
    content["Content-Type"] = f'multipart/related; type="{SMIL_MIME}"; start="<{SMIL_FILENAME}>"'
    content["Content-ID"] = f"<{content_id}>"
    content.set_payload([smil_part, *attachment_parts, *text_parts])
    return content


def create_part(content: bytes, mime: str, filename: str, **params: str) -> MIMEPart:
    maintype, _, subtype = mime.partition("/")
    part = MIMEPart()
    part.set_content(content, maintype, subtype, cid=f"<{filename}>", params={**params, "name": filename})
    part["Content-Location"] = filename
    return part


def build_smil(attachment_parts: Sequence[MIMEPart], text_parts: Sequence[MIMEPart]) -> bytes:
    """One slide for each playable attachment, in order, and a last one for the text."""
    smil = Element("smil")
    layout = add_element(add_element(smil, "head"), "layout")
    add_element(layout, "root-layout", width="100%", height="100%")
    add_element(layout, "region", id="Image", top="0", left="0", width="100%", height="80%", fit="meet")
    add_element(layout, "region", id="Text", top="80%", left="0", width="100%", height="20%", fit="scroll")
    body = add_element(smil, "body")
    for part in attachment_parts:
        if element := SMIL_ELEMENTS_BY_MAINTYPE.get(part.get_content_maintype()):
            add_slide(body, part, *element)
    for part in text_parts:
        add_slide(body, part, "text", {"region": "Text"})
    document: bytes = tostring(smil)
    return document


def add_slide(body: Element, part: MIMEPart, name: str, attributes: dict[str, str]) -> None:
    slide = add_element(body, "par", dur=SLIDE_DURATION)
    add_element(slide, name, src=part["Content-Location"], **attributes)
