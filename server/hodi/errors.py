"""The one error shape of the API, and every code that the app translates."""

from enum import StrEnum, auto

from pydantic import ValidationError
from pydantic_core import PydanticCustomError


class ErrorCode(StrEnum):
    # Any request
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    # Fields
    REQUIRED = auto()
    INVALID_VALUE = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    OUT_OF_RANGE = auto()
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    CONSENT_REQUIRED = auto()
    DATE_IN_FUTURE = auto()
    # Accounts
    INVALID_TOKEN = auto()
    SESSION_EXPIRED = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DEACTIVATED = auto()
    EMAIL_TAKEN = auto()
    REGISTRATION_CLOSED = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    INVITE_CLOSED = auto()
    PATIENTS_ASSIGNED = auto()
    LAST_ADMIN = auto()
    USER_INACTIVE = auto()
    # Exports
    EXPORT_FAILED = auto()
    EXPORT_EXPIRED = auto()
    # Sync
    VERSION_CONFLICT = auto()
    INVALID_TRANSITION = auto()
    DUPLICATE_RECORD = auto()
    REFERENCE_MISSING = auto()
    PATIENT_DELETED = auto()
    PATIENT_HAS_RECORDS = auto()
    UNKNOWN_TEMPLATE = auto()
    VISIBILITY_CHANGED = auto()
    SERVER_RESTORED = auto()


class ApiError(Exception):
    """Raise anywhere in a request to answer `status` with `{code, message, fields?}`."""

    def __init__(
        self,
        status: int,
        code: ErrorCode,
        message: str,
        fields: dict[str, ErrorCode] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields
        self.headers = headers


FIELD_CODE_BY_ERROR_TYPE = {code.value: code for code in ErrorCode} | {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.TOO_SHORT,
    "string_too_long": ErrorCode.TOO_LONG,
    "greater_than": ErrorCode.OUT_OF_RANGE,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
}


def create_field_error(code: ErrorCode) -> PydanticCustomError:
    """Create the error that a Pydantic validator raises to report `code` for its field."""
    return PydanticCustomError(code.value, code.value)


def create_validation_error(fields: dict[str, ErrorCode]) -> ApiError:
    return ApiError(
        422, ErrorCode.VALIDATION_FAILED, f"Invalid fields: {', '.join(fields)}.", fields
    )


def create_forbidden_error(message: str) -> ApiError:
    return ApiError(403, ErrorCode.FORBIDDEN, message)


def format_field_path(location: tuple[int | str, ...]) -> str:
    """A key comes from the input, and a push receipt stores the path in JSONB, which has no NUL."""
    return ".".join(map(str, location)).replace("\x00", "") or "body"


def convert_validation_error(error: ValidationError) -> ApiError:
    """Map each invalid field's dotted path to a code. Input values are never echoed."""
    fields = {
        format_field_path(detail["loc"]): FIELD_CODE_BY_ERROR_TYPE.get(
            detail["type"], ErrorCode.INVALID_VALUE
        )
        for detail in error.errors(include_url=False, include_input=False)
    }
    return create_validation_error(fields)
