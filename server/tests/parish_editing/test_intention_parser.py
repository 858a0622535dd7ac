import re
import unicodedata
from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rozeta.core.text import WEEKDAY_NAMES, format_day_month
from rozeta.parish_editing.intention_parser import LINE_BREAK, normalize_line, parse_intentions
from rozeta.parishes.bulletin import IntentionInput

TODAY = date(2026, 12, 26)


def list_intentions(text, today=TODAY):
    result = parse_intentions(text, today=today)
    assert result.rejected_lines == []
    return [(str(item.date), item.time, item.text) for item in result.intentions]


def list_errors(text):
    return [(line.number, line.code) for line in parse_intentions(text, today=TODAY).rejected_lines]


@pytest.mark.parametrize("today", [date(2026, 12, 26), date(2027, 1, 2)])
@pytest.mark.parametrize(
    "header",
    [
        "",
        "INTENCJE MSZALNE\n28.12. – 3.01.2027 r.",
        "28.12.2026 - 03.01.2027",
        "Intencje mszalne od 28 grudnia do 3 stycznia",
    ],
)
def test_week_crosses_the_year_end(header, today):
    text = f"{header}\n31 grudnia, Czwartek\n17.00 Za parafian\n1 stycznia, Piątek\n9.30 + Leona"

    assert list_intentions(text, today) == [
        ("2026-12-31", "17:00", "Za parafian"),
        ("2027-01-01", "09:30", "+ Leona"),
    ]


def test_date_range_sets_the_year():
    assert list_intentions("6–12.05.2024 r.\n7 maja\n7.00 + Ewę")[0][0] == "2024-05-07"


def test_weekday_headings_follow_the_date_range():
    text = "27.12 – 3.01\nNiedziela\n8.00 A\nWtorek:\n8.00 B\nNIEDZIELA\n8.00 C"

    assert [day for day, *_ in list_intentions(text)] == ["2026-12-27", "2026-12-29", "2027-01-03"]


@pytest.mark.parametrize(
    "heading",
    [
        "10 lutego, Środa – Popielec",
        "ŚRODA, 10 LUTEGO 2027 r.",
        "sroda 10.02.",
        "10.02 (środa)",
        "10.02.2027",
        "10 II",
        "Śr. 10.02",
        "10.02 śr.",
        "• 10 lutego, Środa",
        "Środa Popielcowa – 10.02.2027 r.",
        unicodedata.normalize("NFD", "\ufeffŚroda,\u00a010 lutego"),
    ],
)
def test_day_heading_forms(heading):
    assert list_intentions(f"{heading}\n7.00 + Ewę") == [("2027-02-10", "07:00", "+ Ewę")]


@pytest.mark.parametrize(
    "line",
    [
        "9.10 + Ewę",
        "9.10+ Ewę",
        "09:10\t+  Ewę ",
        "godz. 9.10 – + Ewę",
        "• 9.10 + Ewę",
        "9¹⁰ + Ewę",
    ],
)
def test_timed_line_forms(line):
    assert list_intentions(f"28 grudnia\n{line}") == [("2026-12-28", "09:10", "+ Ewę")]


def test_heading_can_share_its_line_with_an_intention():
    assert list_intentions("24 grudnia 24.00 Za parafian") == [
        ("2026-12-24", "24:00", "Za parafian")
    ]


@pytest.mark.parametrize("line", ["+ Leona", "2) + Leona", "2. + Leona", "– + Leona"])
def test_marked_line_joins_the_previous_mass(line):
    assert list_intentions(f"28 grudnia\n7.00 + Ewę\n{line}")[1][1:] == ("07:00", "+ Leona")


@pytest.mark.parametrize(
    "heading",
    [
        "17 stycznia\nNiedziela",
        "17 stycznia\nNiedziela – Dzień Judaizmu",
        "– Niedziela",
        "2. Niedziela Zwykła 17.01",
    ],
)
def test_heading_below_an_intention_starts_its_day(heading):
    assert list_intentions(f"16 stycznia\n7.00 + Ewę\n{heading}\n8.00 + Leona")[1:] == [
        ("2027-01-17", "08:00", "+ Leona")
    ]


def test_bulleted_time_starts_another_mass():
    text = "28 grudnia\n7.00 + Ewę\n– godz. 18.00 O zdrowie"

    assert list_intentions(text)[1] == ("2026-12-28", "18:00", "O zdrowie")


def test_bulleted_surname_is_not_a_weekday():
    text = "28 grudnia\n7.00 + Ewę\n– Piątek Jan"

    assert list_intentions(text)[1] == ("2026-12-28", "07:00", "Piątek Jan")


def test_time_can_stand_above_its_intentions():
    assert list_intentions("28 grudnia\n7.00\n1) + Ewę\n2) + Leona") == [
        ("2026-12-28", "07:00", "+ Ewę"),
        ("2026-12-28", "07:00", "+ Leona"),
    ]


def test_divider_is_not_an_intention():
    assert len(list_intentions("28 grudnia\n7.00 + Ewę\n-----\n* * *")) == 1


def test_time_that_is_also_a_coming_date_is_rejected():
    assert list_errors("2 maja\n7.00 + Ewę\n3.05 NMP Królowej Polski") == [(3, "ambiguous_date")]


@pytest.mark.parametrize("line", ["9:05 Za parafian", "9.05 + Ewę"])
def test_colon_or_cross_marks_a_time_that_resembles_a_date(line):
    assert list_intentions(f"8 maja\n{line}")[0][:2] == ("2027-05-08", "09:05")


@pytest.mark.parametrize(
    "lines", ["0.00 Pasterka", "25 grudnia\n24.00 Pasterka", "25 grudnia\n0.00 Pasterka"]
)
def test_midnight_mass_ends_christmas_eve(lines):
    assert list_intentions(f"24 grudnia\n7.00 + Ewę\n{lines}")[1][:2] == ("2026-12-24", "24:00")


def test_midnight_mass_starts_christmas_when_the_paste_omits_its_eve():
    assert list_intentions("25 grudnia\n24.00 Pasterka") == [("2026-12-25", "00:00", "Pasterka")]


def test_identical_lines_are_both_kept():
    assert len(list_intentions("28 grudnia\n7.00 + Ewę\n7.00 + Ewę")) == 2


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("od sąsiadów", "unrecognized"),
        ("5 i 6 rocznica ślubu", "unrecognized"),
        ("25.00 + Leona", "unrecognized"),
        ("11.01 – Chrzest Pański", "unrecognized"),
        ("Intencje przyjmujemy w zakrystii", "unrecognized"),
        ("29 grudnia + Leona", "unrecognized"),
        ("Piątek od sąsiadów", "unrecognized"),
        ("3 grudnia od sąsiadów", "unrecognized"),
        ("9. 00 + Leona", "unrecognized"),
        ("31 lutego", "invalid_date"),
        ("Wtorek, 29 grudna", "invalid_date"),
        ("29 grudnia, Środa", "weekday_mismatch"),
        ("29 marca", "distant_date"),
        ("18.00", "missing_text"),
        ("9.00 + Leona 18.00 + Adama", "multiple_times"),
        ("9.00 + Leona 18.00 Za parafian", "multiple_times"),
        ("9.00 + Leona; godz. 18.00 o zdrowie", "multiple_times"),
        ("9.00 i 18.00 Za parafian", "multiple_times"),
        pytest.param("9.00 " + "a" * 1001, "text_too_long", id="1001 characters"),
    ],
)
def test_line_is_rejected_with_its_number(line, expected_code):
    assert list_errors(f"28 grudnia\r\n\r\n7.00 + Ewę\r\n{line}") == [(4, expected_code)]


def test_lines_under_a_rejected_heading_do_not_join_the_previous_day():
    assert list_errors("28 grudnia\n32 grudnia\n7.00 + Ewę") == [
        (2, "invalid_date"),
        (3, "missing_date"),
    ]


HEADING_FORMATS = (
    "{day_month}, {weekday}",
    "{day_month}, {weekday} – Święto św. Łukasza",
    "{weekday}, {day_month} {day.year} r.",
    "{weekday} {day:%d.%m}",
    "{day.day}.{day:%m.%Y}",
)
TIMES = st.builds("{:02}:{:02}".format, st.integers(0, 23), st.sampled_from(range(0, 60, 5)))
PHRASES = [
    "+ Łucję Żak",
    "† Jana Piątka",
    "w 12 r. śm.",
    "o zdrowie;",
    "zm. 3 maja",
    "dla Ewy Sobota",
]
TEXTS = st.lists(st.sampled_from(PHRASES), min_size=1, max_size=4).map(" ".join)
WEEKS = st.lists(st.lists(st.tuples(TIMES, TEXTS), max_size=4), min_size=7, max_size=7)
START_DATES = st.dates(date(2019, 1, 1), date(2098, 1, 1)) | st.dates(
    date(2027, 12, 26), date(2027, 12, 31)
)
FRAGMENTS = [
    "28",
    "0",
    ".",
    "12",
    "2026",
    "0000",
    " ",
    "–",
    "grudn\u0131a",
    "P\u0131ątek",
    "środa",
    "7.00",
    "+",
    "\n",
    "intencje",
]
MALFORMED_TEXTS = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3), max_size=30).map(
    "".join
)


@settings(max_examples=300)
@given(
    start_date=START_DATES,
    week=WEEKS,
    heading_format=st.sampled_from(HEADING_FORMATS),
    line_break=st.sampled_from(["\n", "\r\n", "\n\n", "\u2028"]),
    today_offset=st.integers(-90, 90),
)
def test_formatted_week_round_trips(start_date, week, heading_format, line_break, today_offset):
    lines, expected_intentions = [], []
    for day_index, masses in enumerate(week):
        day = start_date + timedelta(days=day_index)
        weekday = WEEKDAY_NAMES[day.weekday()].capitalize()
        lines.append(
            heading_format.format(day=day, day_month=format_day_month(day), weekday=weekday)
        )
        # With a dot, the minutes 05 and 10 can be rejected as ambiguous dates.
        lines += [f"{re.sub(':(?!05|10)', '.', time)} {text}" for time, text in masses]
        expected_intentions += [IntentionInput(day, time, text) for time, text in masses]

    result = parse_intentions(line_break.join(lines), today=start_date + timedelta(today_offset))

    assert (result.intentions, result.rejected_lines) == (expected_intentions, [])


@settings(max_examples=500)
@given(st.lists(MALFORMED_TEXTS, max_size=6))
def test_every_name_after_a_cross_is_parsed_or_rejected(prefixes):
    text = "\n".join(["28 grudnia", *(f"{prefix} + Bonifacego" for prefix in prefixes)])

    result = parse_intentions(text, today=TODAY)

    items = [*result.intentions, *result.rejected_lines]
    assert sum("Bonifacego" in item.text for item in items) == len(prefixes)


@settings(max_examples=500)
@given(MALFORMED_TEXTS)
def test_rejected_line_number_points_at_its_text(text):
    lines = LINE_BREAK.split(text)

    for line in parse_intentions(text, today=TODAY).rejected_lines:
        assert normalize_line(lines[line.number - 1]) == line.text
