import unicodedata

from email_validator import EmailNotValidError, validate_email

from wend.core.errors import ErrorCode, RequestError


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form by which addresses are compared and delivered."""
    try:
        validated = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise RequestError(ErrorCode.INVALID_EMAIL, str(error)) from error
    # Mail software decodes an RFC 2047 encoded word, into other addresses or headers.
    if "=?" in validated.local_part:
        raise RequestError(ErrorCode.INVALID_EMAIL, 'An email address cannot contain "=?".')
    return f"{validated.ascii_local_part}@{validated.ascii_domain}".lower()


def normalize_typed_email(text: str) -> str:
    """Also accept full-width characters, and the invisible format characters of pasted text."""
    symbols = unicodedata.normalize("NFKC", text)
    return normalize_email(
        "".join(symbol for symbol in symbols if unicodedata.category(symbol) != "Cf")
    )
