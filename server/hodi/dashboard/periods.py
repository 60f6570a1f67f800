"""Ranges of calendar days in an organization's time zone."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


@dataclass(frozen=True)
class Period:
    """The days from `start_date` to `end_date`, both included."""

    start_date: date
    end_date: date
    time_zone: ZoneInfo

    @classmethod
    def ending_on(cls, instant: datetime, day_count: int, time_zone: ZoneInfo) -> "Period":
        """Return the `day_count` days that end with the day of `instant`."""
        end_date = instant.astimezone(time_zone).date()
        return cls(end_date - timedelta(days=day_count - 1), end_date, time_zone)

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def days(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]

    @property
    def starts_at(self) -> datetime:
        return get_day_start(self.start_date, self.time_zone)

    @property
    def ends_before(self) -> datetime:
        return get_day_start(self.end_date + timedelta(days=1), self.time_zone)

    @property
    def previous(self) -> "Period":
        """The period of equal length that ends the day before this one starts."""
        length = timedelta(days=self.day_count)
        return replace(self, start_date=self.start_date - length, end_date=self.end_date - length)
