from typing import Annotated

from pydantic import Field

from rozeta.core.schemas import Schema
from rozeta.notifications.types import Platform, Topic

MAX_TOKEN_LENGTH = 1024
MAX_TOPIC_COUNT = 10

TopicName = Annotated[str, Field(pattern=rf"^({'|'.join(Topic)}|parish:[1-9][0-9]{{0,9}})$")]


class PushSubscription(Schema):
    # The token becomes a path segment of the APNs request, so it may hold no "/" or ".".
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=MAX_TOKEN_LENGTH)
    topics: list[TopicName] = Field(max_length=MAX_TOPIC_COUNT)
    platform: Platform | None = Field(
        default=None, description="Defaults to `ios` for a hexadecimal token, else to `android`."
    )
