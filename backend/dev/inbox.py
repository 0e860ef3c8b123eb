import re

_CODE_PATTERN = re.compile(r"\b\d{6}\b")


class DevInbox:
    """An `EmailSender` that prints each sign-in code and keeps the latest for each address."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        (code,) = _CODE_PATTERN.findall(body)
        self.codes_by_email[recipient] = code
        print(f"Sign-in code for {recipient}: {code}", flush=True)
