from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from benchmarks.api.processes import find_free_port
from wend.services.email import EmailDeliveryError, SmtpEmailSender, SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def send_email(port, **settings):
    sender = SmtpEmailSender(
        SmtpSettings(host="127.0.0.1", port=port, sender="Wend <hello@example.com>", **settings)
    )
    sender.send_email("ada@example.com", "Your code", "123456")


def test_message_reaches_its_one_recipient(smtp_server):
    send_email(smtp_server.port, security="none")

    (envelope,) = smtp_server.handler.envelopes
    message = message_from_bytes(envelope.content)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@example.com", ["ada@example.com"])
    assert (message["Subject"], message.get_payload().strip()) == ("Your code", "123456")


def test_message_is_not_sent_in_plain_text_by_default(smtp_server):
    with pytest.raises(EmailDeliveryError):
        send_email(smtp_server.port)

    assert smtp_server.handler.envelopes == []


def test_unreachable_server_raises_a_delivery_error():
    with pytest.raises(EmailDeliveryError):
        send_email(find_free_port())
