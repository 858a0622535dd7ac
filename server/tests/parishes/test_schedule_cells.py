import re
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rozeta.parishes.recurrence import Recurrence
from rozeta.parishes.schedule_cells.parser import MAX_CELL_LENGTH, parse_schedule_cell
from rozeta.parishes.schedule_cells.types import ScheduleCellError
from rozeta.parishes.types import Period, ScheduleColumn

FRAGMENTS = (
    "7.00", "17:00", "18.00", "10,15", "godz.", ",", ";", ":", "-", "(", ")", "/", "i", "zimą",
    "latem", "sobota", "pn-pt", "I piątek", "poza wakacjami", "Rogóźno", "filia", "suma", "IV-IX",
    "od 31 lutego do 1 maja", "pozostałe dni", "dod.", "oprócz", "w",
)  # fmt: skip
clock_times = st.tuples(st.integers(5, 23), st.sampled_from(range(0, 60, 5)))
fragment_cells = st.lists(st.sampled_from(FRAGMENTS), max_size=8).map(" ".join)


def parse_sunday(cell):
    return parse_schedule_cell(cell, column=ScheduleColumn.SUNDAY)


def parse_weekdays(cell):
    return parse_schedule_cell(cell, column=ScheduleColumn.WEEKDAY)


def create_window(start, end):
    return Recurrence(
        season_from=date(2028, *start), season_to=date(2028, *end), repeats_yearly=True
    )


@pytest.mark.parametrize(
    "cell",
    [
        "8.00, 10.15",
        "08:00; 10:15;",
        "8.00 i 10.15.",
        "godz.: 8.00 godz. 10. 15",
        "8.00,10,15",
        "8.00\n10.15",
        "Msze św. o godz. 8.00 oraz 10.15",
    ],
)
def test_separators_and_markers_are_ignored(cell):
    assert [item.time for item in parse_sunday(cell)] == ["08:00", "10:15"]


@pytest.mark.parametrize(
    ("cell", "expected_churches"),
    [
        ("8.00, 10.00 (Wola Mała), 12.00", [None, "Wola Mała", None]),
        ("9.00 /Zimna Woda/, 11.00 - kaplica w Ulowie", ["Zimna Woda", "kaplica w Ulowie"]),
        ("7.00, 15.00, Majdan: 9.00, 14.00", [None, None, "Majdan", "Majdan"]),
        ("kościół parafialny: 8.00; filia: 9.30", [None, "filia"]),
        ("kościół: 8.00; kaplica Złomy: 9.30", [None, "kaplica Złomy"]),
        ("7.30 (kaplica Świętej Rodziny)", ["kaplica Świętej Rodziny"]),
        ("8.00 (Nowe Malice), 9.30 (w Osuchach)", ["Nowe Malice", "w Osuchach"]),
    ],
)
def test_times_belong_to_their_church(cell, expected_churches):
    assert [item.church_name for item in parse_sunday(cell)] == expected_churches


def test_note_keeps_its_spelling():
    assert [item.note for item in parse_sunday("9.00, 11.00 (dla młodzieży)")] == [
        None,
        "dla młodzieży",
    ]


def test_stream_marker_applies_to_its_time():
    assert [item.is_streamed for item in parse_sunday("9.00 (transmisja), 11.00")] == [True, False]


@pytest.mark.parametrize(
    ("cell", "expected_weekdays"),
    [
        ("18.00", [1, 2, 3, 4, 5, 6]),
        ("poniedziałek, czwartek–sobota 18.00", [1, 4, 5, 6]),
        ("18.00 (we wtorki i piątki)", [2, 5]),
        ("od wtorku do czwartku: 18.00", [2, 3, 4]),
        ("Pn., śr. - 18.00", [1, 3]),
        ("18.00 (oprócz środy)", [1, 2, 4, 5, 6]),
    ],
)
def test_named_weekdays_and_ranges(cell, expected_weekdays):
    assert [item.weekday for item in parse_weekdays(cell)] == expected_weekdays


@pytest.mark.parametrize("cell", ["18.00 (sobota 17.00)", "17.00 (sobota), 18.00 (pozostałe dni)"])
def test_named_day_replaces_the_general_time(cell):
    assert [item.time for item in parse_weekdays(cell) if item.weekday == 6] == ["17:00"]


def test_saturday_evening_in_a_sunday_cell_stays_on_saturday():
    times = parse_sunday("18.00 (w sobotę), 9.00")

    assert [(item.weekday, item.note) for item in times] == [(6, "liturgia niedzielna"), (0, None)]


@pytest.mark.parametrize(
    ("text", "expected_recurrence"),
    [
        ("I piątek miesiąca", Recurrence(week_of_month=1)),
        ("w pierwsze piątki", Recurrence(week_of_month=1)),
        ("III środa miesiąca", Recurrence(week_of_month=3)),
        ("ostatnia sobota miesiąca", Recurrence(week_of_month=-1)),
        ("w Adwencie", Recurrence(period=Period.ADVENT)),
        ("w lipcu i sierpniu", Recurrence(period=Period.JULY_AUGUST)),
        ("poza wakacjami", Recurrence(excluded_period=Period.JULY_AUGUST)),
        ("IX-VI", Recurrence(excluded_period=Period.JULY_AUGUST)),
        ("XI–II", create_window((11, 1), (2, 29))),
        ("od 15 kwietnia do 10 września", create_window((4, 15), (9, 10))),
    ],
)
def test_bracket_limits_the_recurrence(text, expected_recurrence):
    assert {item.recurrence for item in parse_weekdays(f"16.00 ({text})")} == {expected_recurrence}


@pytest.mark.parametrize(
    ("cell", "expected_periods"),
    [
        ("18.00 (zimą 17.00)", {"18:00": "summer", "17:00": "winter"}),
        ("lato 18.00; zima 17.00", {"18:00": "summer", "17:00": "winter"}),
        ("17.00 (czas letni 18.00)", {"17:00": "winter_time", "18:00": "summer_time"}),
    ],
)
def test_summer_and_winter_hours_complement_each_other(cell, expected_periods):
    assert {item.time: item.recurrence.period for item in parse_sunday(cell)} == expected_periods


@pytest.mark.parametrize(
    "cell",
    [
        "16.00 (18.00)", "0.00, 10.00", "17.00 lub 18.00", "16.30-17.30", "8,10", "15.08",
        "według ogłoszeń",
        "17.00, 18.00 (latem)", "9.00 (wtorek), 18.00", "7.00, 11.00 (latem 8.00)",
        "7.00, 12.00; w wakacje: 19.00", "8.00, kaplica 9.30, 11.00", "Ulów: 9.00; 11.00",
        "Ulów: 9.00, sobota 18.00", "8.00 i 18.00 - Ulów", "7.00 (sobota) 17.00",
        "7.00 (wtorek, Adwent)", "15.00 (Gorzkie Żale)", "6.30 (Roraty)", "piątek-wtorek 18.00",
    ],
)  # fmt: skip
def test_ambiguous_cell_is_rejected(cell):
    with pytest.raises(ScheduleCellError):
        parse_weekdays(cell)


@pytest.mark.parametrize(
    "phrase",
    [
        "Wypominki", "Procesja Fatimska", "Sakrament Pokuty", "Anioł Pański", "Majowe", "Chrzciny",
        "Krąg Biblijny", "Biuro Parafialne", "Nowak", "Kowalski", "Proboszcz", "Nowy Rok",
        "Wszystkich Świętych", "Wielki Piątek", "Środa Popielcowa", "Sezonowo", "Zazwyczaj",
        "Remont", "YouTube", "w Oktawie", "kaplica Litania", "Kaplica Zamknięta", "Marcin Wójcik",
        "Ulów Nowy Rok", "Ulów Zamiennie", "Odwiedziny Chorych", "Czasowo",
    ],
)  # fmt: skip
def test_capitalized_phrase_that_names_no_church_is_rejected(phrase):
    with pytest.raises(ScheduleCellError):
        parse_weekdays(f"7.00, 9.00, 17.00 ({phrase})")


@pytest.mark.parametrize(
    "remark",
    ["w piątek dla młodzieży", "transmisja w Adwencie", "zimą w kaplicy", "w czwartek kaplica"],
)
def test_limit_that_may_cover_only_the_description_is_rejected(remark):
    with pytest.raises(ScheduleCellError, match="only its description"):
        parse_weekdays(f"7.00, 12.00, 18.00 ({remark})")


@pytest.mark.parametrize(
    "cell",
    [
        "7.00, 9.00; 10.30, 16.00 (kaplica)",
        "8.00, 11.00 - kościół parafialny, 9.30, 15.00 - Ulów",
        "8.00, 11.00, 18.00 (latem); 9.00, 12.00, 16.00 (zimą)",
        "6.30, 7.00, 18.00 (pn-pt)",
    ],
)
def test_qualifier_that_may_cover_a_whole_list_is_rejected(cell):
    with pytest.raises(ScheduleCellError, match="whole list"):
        parse_weekdays(cell)


@pytest.mark.parametrize(
    ("cell", "expected_message"),
    [
        ("dni powszednie 18.00; sobota 8.00", "additional Mass or a replacement"),
        ("18.00 (oprócz wtorku, sobota 17.00)", "exception can belong"),
        ("17.00 (X-III), 18.00 (III-X)", "overlap at both ends"),
        ("Ulów 9.30, 8.00, 11.00", "may or may not cover 08:00"),
        ("suma 12.00, 18.00", "may or may not cover 18:00"),
    ],
)
def test_cell_with_a_second_reading_is_rejected(cell, expected_message):
    with pytest.raises(ScheduleCellError, match=expected_message):
        parse_weekdays(cell)


def test_saturday_heading_does_not_capture_sunday_morning():
    with pytest.raises(ScheduleCellError, match="neither on Sunday nor on Saturday evening"):
        parse_sunday("sobota 18.00, 8.00, 10.00")


@pytest.mark.parametrize(
    "unit", ["(", "pn, ", "pn-", "Kaplica ", "A w ", "8.00 ", ", ", "1", ", (", "I "]
)
def test_longest_repetitive_cell_terminates(unit):
    with pytest.raises(ScheduleCellError):
        parse_weekdays(("7.00 " + unit * MAX_CELL_LENGTH)[: MAX_CELL_LENGTH - 1] + "?")


@given(
    st.lists(clock_times, min_size=1, max_size=8, unique=True),
    st.sampled_from(["{}.{:02}", "{:02}:{:02}", "godz. {}.{:02}"]),
    st.sampled_from([",", ", ", "; ", " ", " i ", "\n"]),
)
def test_any_list_of_times_round_trips(times, template, separator):
    cell = separator.join(template.format(*time) for time in times)

    assert [item.time for item in parse_sunday(cell)] == [
        f"{hour:02}:{minute:02}" for hour, minute in times
    ]


@given(st.sets(st.integers(1, 6), min_size=1))
def test_any_list_of_weekdays_round_trips(weekdays):
    names = ("nd", "pn", "wtorek", "śr.", "czwartki", "pt", "w sobotę")
    cell = f"18.00 ({', '.join(names[weekday] for weekday in weekdays)})"

    assert {item.weekday for item in parse_weekdays(cell)} == weekdays


@settings(max_examples=1000)
@given(
    st.text() | fragment_cells | fragment_cells.map("7.00 {}".format),
    st.sampled_from(ScheduleColumn),
)
def test_any_text_is_rejected_or_yields_exactly_its_times(cell, column):
    try:
        times = parse_schedule_cell(cell, column=column)
    except ScheduleCellError:
        return

    written_times = re.findall(r"(\d+)[.:,](\d\d)", cell)
    assert {item.time for item in times} == {
        f"{hour:0>2}:{minute}" for hour, minute in written_times
    }
