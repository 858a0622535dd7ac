from datetime import date

import factory

from rozeta.guides.models import Explanation
from rozeta.liturgy.models import PrayerSet, Reflection, SaintText
from rozeta.liturgy.types import SaintClass
from tests.factories.base import BaseFactory
from tests.factories.clergy import ClergyFactory


class PrayerSetFactory(BaseFactory):
    class Meta:
        model = PrayerSet

    mass_intro = "Wprowadzenie"
    petitions = factory.List(["Za Kościół"])


class SaintTextFactory(BaseFactory):
    class Meta:
        model = SaintText

    celebration_id = "agnes_of_rome_virgin"
    name = "Św. Agnieszka"
    message = "Przesłanie"
    prayer = "Modlitwa"
    saint_class = SaintClass.MARTYRS


class ReflectionFactory(BaseFactory):
    class Meta:
        model = Reflection

    date = date(2027, 2, 3)
    author = factory.SubFactory(ClergyFactory)
    title = "Rozważanie"
    body = "Treść"


class ExplanationFactory(BaseFactory):
    class Meta:
        model = Explanation

    title = "Objaśnienie"
    passage_ref = "Mt 20, 1-16"
    body = "Treść"
