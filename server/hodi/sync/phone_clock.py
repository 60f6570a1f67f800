from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_UTC_OFFSET = timedelta(hours=14)


@dataclass(frozen=True)
class PhoneClock:
    """Relates the phone's clock, which read `sent_at`, to the server's, which reads `now`."""

    sent_at: datetime
    now: datetime

    def correct_instant(self, instant: datetime) -> datetime:
        """Move a future `instant` back by the phone's skew, and keep it between 1970 and now.

        The lower bound keeps the reports' time zone conversions inside the range of `datetime`.
        """
        if instant <= self.now:
            return max(instant, UNIX_EPOCH)
        age = max(self.sent_at - instant, timedelta(0))
        return self.now - min(age, self.now - UNIX_EPOCH)

    def cap_date(self, day: date) -> date:
        """Cap `day` at today's date in the easternmost time zone."""
        return min(day, (self.now + MAX_UTC_OFFSET).date())
