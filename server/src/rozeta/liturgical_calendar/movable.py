"""Named celebrations whose date depends on Easter or on a Sunday."""

from datetime import date, timedelta

from rozeta.liturgical_calendar.anchors import compute_anchors, get_following_sunday
from rozeta.liturgical_calendar.types import (
    Celebration,
    LiturgicalColor,
    Precedence,
    Rank,
    ScheduledCelebration,
)

WHITE, RED, VIOLET = LiturgicalColor.WHITE, LiturgicalColor.RED, LiturgicalColor.VIOLET

TRIDUUM_DAY = (Rank.SOLEMNITY, Precedence.TRIDUUM)
PRINCIPAL_DAY = (Rank.SOLEMNITY, Precedence.PRINCIPAL_DAY)
PRINCIPAL_WEEKDAY = (Rank.WEEKDAY, Precedence.PRINCIPAL_DAY)
LENTEN_WEEKDAY = (Rank.WEEKDAY, Precedence.PRIVILEGED_WEEKDAY)
SOLEMNITY = (Rank.SOLEMNITY, Precedence.GENERAL_SOLEMNITY)

# Keyed by the number of days after Easter Sunday.
EASTER_CYCLE = {
    -46: ("ash_wednesday", "Środa Popielcowa", PRINCIPAL_WEEKDAY, VIOLET),
    -45: ("thursday_after_ash_wednesday", "Czwartek po Popielcu", LENTEN_WEEKDAY, VIOLET),
    -44: ("friday_after_ash_wednesday", "Piątek po Popielcu", LENTEN_WEEKDAY, VIOLET),
    -43: ("saturday_after_ash_wednesday", "Sobota po Popielcu", LENTEN_WEEKDAY, VIOLET),
    -7: ("palm_sunday", "Niedziela Palmowa, czyli Męki Pańskiej", PRINCIPAL_DAY, RED),
    -6: ("holy_week_monday", "Wielki Poniedziałek", PRINCIPAL_WEEKDAY, VIOLET),
    -5: ("holy_week_tuesday", "Wielki Wtorek", PRINCIPAL_WEEKDAY, VIOLET),
    -4: ("holy_week_wednesday", "Wielka Środa", PRINCIPAL_WEEKDAY, VIOLET),
    -3: ("holy_thursday", "Wielki Czwartek", TRIDUUM_DAY, WHITE),
    -2: ("good_friday", "Wielki Piątek Męki Pańskiej", TRIDUUM_DAY, RED),
    -1: ("holy_saturday", "Wielka Sobota", TRIDUUM_DAY, WHITE),
    0: ("easter_sunday", "Niedziela Zmartwychwstania Pańskiego", TRIDUUM_DAY, WHITE),
    7: (
        "easter_2_sunday",
        "II Niedziela Wielkanocna, czyli Miłosierdzia Bożego",
        PRINCIPAL_DAY,
        WHITE,
    ),
    42: ("ascension", "Wniebowstąpienie Pańskie", PRINCIPAL_DAY, WHITE),
    49: ("pentecost", "Niedziela Zesłania Ducha Świętego", PRINCIPAL_DAY, RED),
    56: ("trinity", "Najświętszej Trójcy", SOLEMNITY, WHITE),
    60: ("corpus_christi", "Najświętszego Ciała i Krwi Chrystusa", SOLEMNITY, WHITE),
    68: ("sacred_heart", "Najświętszego Serca Pana Jezusa", SOLEMNITY, WHITE),
}

CHRIST_THE_KING = Celebration(
    "christ_king",
    "Jezusa Chrystusa, Króla Wszechświata",
    Rank.SOLEMNITY,
    WHITE,
    Precedence.GENERAL_SOLEMNITY,
)
BAPTISM = Celebration(
    "baptism_lord", "Chrzest Pański", Rank.FEAST, WHITE, Precedence.FEAST_OF_THE_LORD
)
HOLY_FAMILY = Celebration(
    "holy_family",
    "Świętej Rodziny Jezusa, Maryi i Józefa",
    Rank.FEAST,
    WHITE,
    Precedence.FEAST_OF_THE_LORD,
)
MOTHER_OF_THE_CHURCH = Celebration(
    "mary_mother_church",
    "Najświętszej Maryi Panny, Matki Kościoła",
    Rank.FEAST,
    WHITE,
    Precedence.PROPER_FEAST,
)
ETERNAL_HIGH_PRIEST = Celebration(
    "jesus_christ_eternal_high_priest",
    "Jezusa Chrystusa, Najwyższego i Wiecznego Kapłana",
    Rank.FEAST,
    WHITE,
    Precedence.PROPER_FEAST,
)
IMMACULATE_HEART = Celebration(
    "immaculate_heart",
    "Niepokalanego Serca Najświętszej Maryi Panny",
    Rank.MEMORIAL,
    WHITE,
    Precedence.GENERAL_MEMORIAL,
    has_proper_readings=True,
)
# A solemnity only in dedicated churches whose own date is unknown, so it is offered as an option.
CHURCH_DEDICATION = Celebration(
    "dedication_of_own_church",
    "Rocznica poświęcenia własnego kościoła",
    Rank.SOLEMNITY,
    WHITE,
    Precedence.PROPER_SOLEMNITY,
)


def compute_named_days(year: int) -> dict[date, Celebration]:
    """Return the days that have a name instead of a week number."""
    anchors = compute_anchors(year)
    named_days = {
        anchors.easter + timedelta(days=offset): Celebration(
            celebration_id,
            name,
            rank,
            color,
            precedence,
            is_obligation=celebration_id == "corpus_christi",
        )
        for offset, (celebration_id, name, (rank, precedence), color) in EASTER_CYCLE.items()
    }
    sunday_after_christmas = get_following_sunday(anchors.christmas)
    has_octave_sunday = sunday_after_christmas.year == year
    return named_days | {
        anchors.baptism: BAPTISM,
        anchors.advent - timedelta(days=7): CHRIST_THE_KING,
        sunday_after_christmas if has_octave_sunday else date(year, 12, 30): HOLY_FAMILY,
    }


def schedule_movable_celebrations(year: int) -> list[ScheduledCelebration]:
    """Return the movable feasts and memorials, which compete with the fixed-date ones."""
    pentecost = compute_anchors(year).pentecost
    return [
        ScheduledCelebration(pentecost + timedelta(days=1), MOTHER_OF_THE_CHURCH),
        ScheduledCelebration(pentecost + timedelta(days=4), ETERNAL_HIGH_PRIEST),
        ScheduledCelebration(pentecost + timedelta(days=20), IMMACULATE_HEART),
    ]


def get_church_dedication_date(year: int) -> date:
    """Return the last Sunday of October."""
    return get_following_sunday(date(year, 10, 24))
