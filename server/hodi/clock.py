from datetime import UTC, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def format_instant(instant: datetime) -> str:
    """Format `instant` in UTC with milliseconds, so that instants compare as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
