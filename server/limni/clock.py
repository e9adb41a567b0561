from datetime import UTC, datetime
from zoneinfo import ZoneInfo

# The zone of the back office's times, and of a readings file that states none.
LOCAL_TIMEZONE = ZoneInfo("Europe/Paris")


def get_current_time() -> datetime:
    return datetime.now(UTC)
