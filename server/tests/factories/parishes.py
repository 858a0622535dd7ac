import factory

from rozeta.parishes.models import Church, MassTime, Parish
from rozeta.parishes.types import SUNDAY
from tests.factories.base import BaseFactory


class ParishFactory(BaseFactory):
    class Meta:
        model = Parish

    name = factory.LazyAttribute(lambda parish: f"Parafia {parish.patron}")
    patron = "św. Jadwigi"
    town = "Tomaszów Lubelski"
    deanery = "Tomaszów"
    address = factory.Sequence(lambda index: f"ul. Kościelna {index + 1}")
    latitude = 50.45
    longitude = 23.42


class ChurchFactory(BaseFactory):
    class Meta:
        model = Church

    parish = factory.SubFactory(ParishFactory)
    name = "Rogóźno"


class MassTimeFactory(BaseFactory):
    class Meta:
        model = MassTime

    parish = factory.SubFactory(ParishFactory)
    weekday = SUNDAY
    time = "08:00"
