from pydantic import ConfigDict, Field

from rozeta.core.schemas import Schema
from rozeta.usage.models import UsageScreen

MAX_BATCH_SIZE = 100


class UsageBatch(Schema):
    """One entry per screen view. Any other field is refused, so no identifier can be attached."""

    model_config = ConfigDict(extra="forbid")

    screens: list[UsageScreen] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
