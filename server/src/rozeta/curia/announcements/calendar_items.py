"""Announcements that follow from the liturgical calendar.

`week` is always seven days, from the Sunday on which they are read to the next Saturday.
"""

from calendar import FRIDAY, SATURDAY, THURSDAY
from collections.abc import Iterator, Sequence

from rozeta.curia.announcements.grammar import (
    format_celebration,
    format_dated_sentence,
    format_day,
    format_list,
)
from rozeta.liturgical_calendar.types import ALL_SOULS_ID, CalendarDay, Rank, Season

Week = Sequence[CalendarDay]

FAST_DAY_ADVERBIALS = {"ash_wednesday": "W Środę Popielcową", "good_friday": "W Wielki Piątek"}
FIRST_WEEKDAY_CLAUSES: dict[int, str] = {
    THURSDAY: "przypada pierwszy czwartek miesiąca. Modlimy się za kapłanów i o nowe powołania.",
    FRIDAY: (
        "przypada pierwszy piątek miesiąca. Zachęcamy do spowiedzi i Komunii Świętej "
        "wynagradzającej Najświętszemu Sercu Pana Jezusa."
    ),
    SATURDAY: "przypada pierwsza sobota miesiąca, poświęcona Niepokalanemu Sercu Maryi.",
}
# Keyed by celebration id.
CELEBRATION_CUSTOMS = {
    "advent_1_sunday": "rozpoczynamy Adwent i nowy rok liturgiczny. Zapraszamy na Roraty.",
    "epiphany_of_the_lord": "pobłogosławimy kredę i kadzidło.",
    "ash_wednesday": "obrzędem posypania głów popiołem rozpoczniemy Wielki Post.",
    "palm_sunday": "błogosławimy palmy i rozpoczynamy Wielki Tydzień.",
    "holy_thursday": "przypada Wielki Czwartek. Mszą Wieczerzy Pańskiej rozpoczniemy Triduum.",
    "good_friday": "przypada Wielki Piątek z Liturgią Męki Pańskiej i adoracją krzyża.",
    "holy_saturday": (
        "przypada Wielka Sobota. Pobłogosławimy pokarmy na stół wielkanocny. "
        "Na Wigilię Paschalną przynieśmy świece."
    ),
    "corpus_christi": "wyruszymy w procesji eucharystycznej do czterech ołtarzy.",
}
# Keyed by month and day.
DATE_CUSTOMS = {
    (2, 2): "pobłogosławimy gromnice.",
    (5, 1): "rozpoczynamy nabożeństwa majowe.",
    (6, 1): "rozpoczynamy nabożeństwa czerwcowe.",
    (8, 15): "pobłogosławimy zioła i kwiaty.",
    (10, 1): "rozpoczynamy nabożeństwa różańcowe.",
    (11, 1): (
        "rozpoczynamy dni modlitwy za zmarłych. Do 8 listopada za nawiedzenie cmentarza "
        "i modlitwę można pod zwykłymi warunkami uzyskać dla nich odpust zupełny."
    ),
    (12, 24): "przypada Wigilia Bożego Narodzenia. W nocy zapraszamy na Pasterkę.",
}


def announce_sunday(day: CalendarDay) -> str:
    return f"Dziś przypada {format_celebration(day.celebration)}."


def announce_next_sunday(day: CalendarDay) -> str:
    return f"Za tydzień przypada {format_celebration(day.celebration)}."


def announce_celebrations(week: Week) -> Iterator[str]:
    entries = [
        f"{format_day(day.date, sunday=week[0].date)} – {format_celebration(day.celebration)}"
        for day in week[1:]
        if is_announced(day)
    ]
    if entries:
        verb = "przypada" if len(entries) == 1 else "przypadają"
        yield format_list(f"W tym tygodniu w liturgii {verb}", entries)


def is_announced(day: CalendarDay) -> bool:
    celebration = day.celebration
    # Each day of the Triduum has its own item in CELEBRATION_CUSTOMS.
    if day.season is Season.TRIDUUM:
        return False
    if celebration.id.startswith("easter_1_"):
        return celebration.id == "easter_1_monday"
    return celebration.rank is not Rank.WEEKDAY or celebration.id in FAST_DAY_ADVERBIALS


def announce_holy_days(week: Week) -> Iterator[str]:
    for day in week[1:]:
        if day.is_holy_day_of_obligation:
            clause = "przypada święto nakazane. Mamy obowiązek uczestniczyć we Mszy Świętej."
            yield format_dated_sentence(day.date, clause, sunday=week[0].date)


def announce_customs(week: Week) -> Iterator[str]:
    for day in week:
        clauses = (
            CELEBRATION_CUSTOMS.get(day.celebration.id),
            DATE_CUSTOMS.get((day.date.month, day.date.day)),
        )
        for clause in filter(None, clauses):
            yield format_dated_sentence(day.date, clause, sunday=week[0].date)


def announce_fasts(week: Week) -> Iterator[str]:
    """Follows canons 1251 and 1252 of the Code of Canon Law."""
    for day in week:
        if adverbial := FAST_DAY_ADVERBIALS.get(day.celebration.id):
            yield (
                f"{adverbial} obowiązuje wstrzemięźliwość od pokarmów mięsnych (od ukończenia "
                "14. roku życia) oraz post ścisły (od ukończenia 18. do rozpoczęcia 60. roku "
                "życia)."
            )
        elif day.date.weekday() == FRIDAY and is_solemnity(day):
            clause = "ze względu na uroczystość nie obowiązuje wstrzemięźliwość od mięsa."
            yield format_dated_sentence(day.date, clause, sunday=week[0].date)


def is_solemnity(day: CalendarDay) -> bool:
    # All Souls has the rank of a solemnity only for precedence.
    is_all_souls = day.celebration.id == ALL_SOULS_ID
    return day.celebration.rank is Rank.SOLEMNITY and not is_all_souls


def announce_first_weekdays(week: Week) -> Iterator[str]:
    for day in week:
        clause = FIRST_WEEKDAY_CLAUSES.get(day.date.weekday())
        if clause and day.date.day <= 7 and day.season is not Season.TRIDUUM:
            yield format_dated_sentence(day.date, clause, sunday=week[0].date)
