import factory

from rozeta.clergy.models import Clergy
from rozeta.clergy.types import ClergyRole
from tests.factories.base import BaseFactory


class ClergyFactory(BaseFactory):
    class Meta:
        model = Clergy

    external_id = factory.Sequence(lambda index: f"T{index:04}")
    name = "ks. Jan Kowalski"
    role = ClergyRole.PRIEST
    title = "wikariusz"
    name_day = "06-24"
    phone = "600 000 000"
    email = factory.Sequence(lambda index: f"ksiadz{index}@example.org")
