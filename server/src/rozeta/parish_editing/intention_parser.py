"""Parses Mass intentions as a parish types them. A line that is not understood is reported."""

import re
import unicodedata
from dataclasses import dataclass, field
from datetime import date, timedelta

from rozeta.core.clock import iterate_dates
from rozeta.core.validation import normalize_time
from rozeta.parish_editing.day_headings import (
    DASHES,
    DayHeading,
    parse_day_heading,
    parse_range_start,
    resolve_heading_date,
)
from rozeta.parish_editing.types import LineError, LineErrorCode
from rozeta.parishes.bulletin import IntentionInput
from rozeta.parishes.models import MAX_INTENTION_LENGTH

MAX_DATE_DISTANCE = timedelta(days=31)

# The app splits with the same pattern to correct a line by its number.
LINE_BREAK = re.compile(r"\r\n|[\n\r\v\u2028\u2029]")
# Five-minute steps keep most numeric dates, such as "11.01", from being read as times.
TIME = r"(?:(?:[01]?[0-9]|2[0-3])[.:][0-5][05]|24[.:]00)(?!\.?[0-9])"
# Unlike "05" and "10", these minutes cannot be months.
QUARTER_MINUTES = r"(?:00|15|30|45)\b"
QUARTER_TIME = rf"[0-9]{{1,2}}[.:]{QUARTER_MINUTES}"
SUPERSCRIPT_MINUTES = re.compile(r"(?<=[0-9])[.:]?([⁰¹²³⁴⁵][⁰⁵])")
BULLET = rf"[•*{DASHES}] ?"
DIVIDER_LINE = re.compile(rf"[ _=•*{DASHES}]+")
TITLE_LINE = re.compile(r"intencje[^0-9+†]{0,60}(?P<range>[0-9].*)?", re.I)
TIMED_LINE = re.compile(rf"(?:godz\.? ?|g\. ?)?(?P<time>{TIME})[ .,:{DASHES}]*(?P<text>.*)", re.I)
SAME_MASS_LINE = re.compile(
    rf"(?:{BULLET}|[1-9]\) ?|[1-9]\. (?!{QUARTER_MINUTES})|(?=[+†]|śp\.))(.+)", re.I
)
SECOND_TIME = re.compile(
    rf"^(?:i |godz\.? ?)?{TIME}"
    rf"|\b{TIME}[ {DASHES}]*[+†]"
    rf"|\b{QUARTER_TIME}[ {DASHES}]+(?:Za|O|W|Dziękczynna) "
    rf"|; (?:godz\.? ?)?{QUARTER_TIME} "
)
INTENTION_MARKER = re.compile(rf"[+†]|\b{TIME}|śp\.", re.I)


@dataclass(frozen=True)
class RejectedLine:
    number: int
    text: str
    code: LineErrorCode


@dataclass
class ParsedIntentions:
    intentions: list[IntentionInput] = field(default_factory=list)
    rejected_lines: list[RejectedLine] = field(default_factory=list)
    # The text beside the date in each day's heading. The preview shows it; it is not published.
    captions: dict[date, str] = field(default_factory=dict)


def parse_bulleted_heading(content: str) -> DayHeading | None:
    """A bullet also marks an intention, which can start with a surname such as "Piątek"."""
    heading = parse_day_heading(content)
    if heading and heading.remainder and (heading.date is None or heading.weekday is None):
        return None
    return heading


@dataclass
class IntentionParser:
    today: date
    result: ParsedIntentions = field(default_factory=ParsedIntentions)
    first_date: date | None = None
    expected_date: date | None = None
    current_date: date | None = None
    current_time: str | None = None
    # The last rejected line is a time whose text may follow on the next line.
    is_text_pending: bool = False

    def parse_line(self, line: str) -> None:
        follows_bare_time, self.is_text_pending = self.is_text_pending, False
        if DIVIDER_LINE.fullmatch(line) or self.parse_title(line):
            return
        content = re.sub(f"^{BULLET}", "", line)
        parse_heading = parse_day_heading if content == line else parse_bulleted_heading
        if heading := parse_heading(content):
            self.start_day(heading)
        elif match := TIMED_LINE.fullmatch(content):
            self.reject_ambiguous_time(match["time"], match["text"])
            self.add_intention(match["time"], match["text"])
        elif self.current_time and (match := SAME_MASS_LINE.fullmatch(line)):
            if follows_bare_time:
                self.result.rejected_lines.pop()
            self.add_intention(self.current_time, match[1])
        else:
            self.current_time = None
            raise LineError(LineErrorCode.UNRECOGNIZED)

    def parse_title(self, line: str) -> bool:
        """Return whether `line` is the title above the first day, a date range, or both."""
        title = None if self.first_date else TITLE_LINE.fullmatch(line)
        if title and not title["range"]:
            return True
        start_date = parse_range_start(
            title["range"] if title else line, reference_date=self.expected_date or self.today
        )
        if start_date:
            self.expected_date = start_date
            self.current_date = self.current_time = None
        return start_date is not None

    def start_day(self, heading: DayHeading) -> None:
        if self.current_date and heading.weekday == self.current_date.weekday():
            # "Niedziela" below "17 stycznia" names that day, and not the next Sunday.
            self.expected_date = self.current_date
        # The lines under a rejected heading must not join the previous day.
        self.current_date = self.current_time = None
        day = resolve_heading_date(heading, expected_date=self.expected_date, today=self.today)
        self.first_date = self.first_date or day
        if abs(day - self.first_date) > MAX_DATE_DISTANCE:
            raise LineError(LineErrorCode.DISTANT_DATE)
        self.current_date, self.expected_date = day, day + timedelta(days=1)
        if match := TIMED_LINE.fullmatch(heading.remainder):
            self.add_intention(match["time"], match["text"])
        elif INTENTION_MARKER.search(heading.remainder):
            raise LineError(LineErrorCode.UNRECOGNIZED)
        elif heading.remainder:
            self.result.captions[day] = heading.remainder

    def reject_ambiguous_time(self, time: str, text: str) -> None:
        """In May and October, "2.05" or "10.10" can be the heading of one of the next days."""
        if self.expected_date is None or text.startswith(("+", "†")):
            return
        days = iterate_dates(self.expected_date, self.expected_date + timedelta(days=6))
        if time.zfill(5) in {f"{day:%d.%m}" for day in days}:
            self.current_date = self.current_time = None
            raise LineError(LineErrorCode.AMBIGUOUS_DATE)

    def resolve_mass(self, day: date, time: str) -> tuple[date, str]:
        """Midnight Mass is typed as 0.00 or 24.00, under either 24 or 25 December."""
        christmas_eve, christmas = date(day.year, 12, 24), date(day.year, 12, 25)
        if time not in ("00:00", "24:00") or day not in (christmas_eve, christmas):
            return day, time
        if day == christmas and all(item.date != christmas_eve for item in self.result.intentions):
            # Adding 24 December to the paste would replace its published intentions.
            return christmas, "00:00"
        return christmas_eve, "24:00"

    def add_intention(self, time: str, text: str) -> None:
        self.current_time = normalize_time(time)
        if self.current_date is None:
            raise LineError(LineErrorCode.MISSING_DATE)
        if not text:
            self.is_text_pending = True
            raise LineError(LineErrorCode.MISSING_TEXT)
        if len(text) > MAX_INTENTION_LENGTH:
            raise LineError(LineErrorCode.TEXT_TOO_LONG)
        if SECOND_TIME.search(text):
            raise LineError(LineErrorCode.MULTIPLE_TIMES)
        mass_date, mass_time = self.resolve_mass(self.current_date, self.current_time)
        self.result.intentions.append(IntentionInput(mass_date, mass_time, text))


def normalize_line(line: str) -> str:
    """Expand "7³⁰", compose diacritics, remove format characters and collapse whitespace."""
    line = SUPERSCRIPT_MINUTES.sub(
        lambda match: unicodedata.normalize("NFKC", f":{match[1]}"), line
    )
    composed_line = unicodedata.normalize("NFC", line)
    visible_line = "".join(item for item in composed_line if unicodedata.category(item) != "Cf")
    return " ".join(visible_line.split())


def parse_intentions(text: str, *, today: date) -> ParsedIntentions:
    """`today` supplies the year when `text` has none."""
    parser = IntentionParser(today)
    for number, line in enumerate(map(normalize_line, LINE_BREAK.split(text)), start=1):
        if not line:
            continue
        try:
            parser.parse_line(line)
        except LineError as error:
            parser.result.rejected_lines.append(RejectedLine(number, line, error.code))
    return parser.result
