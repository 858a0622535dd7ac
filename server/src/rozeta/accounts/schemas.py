from datetime import datetime
from typing import Annotated

from pydantic import Field

from rozeta.accounts.passwords import MAX_PASSWORD_LENGTH
from rozeta.core.schemas import Schema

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
