from email_validator import EmailNotValidError, validate_email

from wend.core.errors import ErrorCode, RequestError


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form by which addresses are compared and delivered."""
    try:
        validated = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise RequestError(ErrorCode.INVALID_EMAIL, str(error)) from error
    return f"{validated.ascii_local_part}@{validated.ascii_domain}".lower()
