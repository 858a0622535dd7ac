import datetime

import factory

from rozeta.core.clock import get_today
from rozeta.curia import models
from rozeta.curia.types import RegistrationState
from tests.factories.base import BaseFactory
from tests.factories.clergy import ClergyFactory


class ObligationFactory(BaseFactory):
    class Meta:
        model = models.Obligation

    clergy = factory.SubFactory(ClergyFactory)
    title = "Sprawozdanie roczne"
    due_date = datetime.date(2027, 1, 31)


class CertificateFactory(BaseFactory):
    class Meta:
        model = models.Certificate

    clergy = factory.SubFactory(ClergyFactory)
    title = "Celebret"
    issued_at = datetime.date(2027, 1, 4)
    file_name = "missing.pdf"


class FormationItemFactory(BaseFactory):
    class Meta:
        model = models.FormationItem

    title = "Konferencja o homilii"


class NoticeFactory(BaseFactory):
    class Meta:
        model = models.Notice

    title = "Godziny pracy kurii"
    body = "W piątek kancelaria jest nieczynna."


class CashEntryFactory(BaseFactory):
    class Meta:
        model = models.CashEntry

    clergy = factory.SubFactory(ClergyFactory)
    date = datetime.date(2027, 1, 4)
    description = "Wpłata z parafii"
    amount = 10_000


class RetreatFactory(BaseFactory):
    class Meta:
        model = models.Retreat

    title = "Rekolekcje wielkopostne"
    start_date = factory.LazyFunction(lambda: get_today() + datetime.timedelta(days=20))
    end_date = factory.LazyAttribute(
        lambda retreat: retreat.start_date + datetime.timedelta(days=3)
    )
    capacity = 20

    @factory.post_generation
    def registration_count(self, _is_created, count):
        RetreatRegistrationFactory.create_batch(count or 0, retreat=self)


class RetreatRegistrationFactory(BaseFactory):
    class Meta:
        model = models.RetreatRegistration

    retreat = factory.SubFactory(RetreatFactory)
    clergy = factory.SubFactory(ClergyFactory)
    state = RegistrationState.REGISTERED
