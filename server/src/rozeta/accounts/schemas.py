from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field

from rozeta.accounts.passwords import MAX_PASSWORD_LENGTH
from rozeta.clergy.schemas import Clergy as PublicClergy
from rozeta.core.schemas import ItemList, Schema

Login = Annotated[str, Field(max_length=254, pattern=r"^[^\x00]*$")]


class Credentials(Schema):
    login: Login
    password: str = Field(max_length=MAX_PASSWORD_LENGTH, repr=False)


class PasswordResetRequest(Schema):
    login: Login = Field(description="A login or an account's e-mail address.")


class ClergySession(Schema):
    token: str
    clergy_id: int
    expires_at: datetime


class Profile(Schema):
    clergy_id: int
    login: str
    name: str
    parish_id: int | None
    can_edit_parish: bool


class Clergy(PublicClergy):
    """The `phone` and `email` keys are present only for a clergy session."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    phone: str | None = None
    email: str | None = None


class ClergyList(ItemList[Clergy]):
    pass
