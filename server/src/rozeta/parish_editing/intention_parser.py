"""Parses Mass intentions as a parish types them. A line that is not understood is reported."""

import re
import unicodedata
from dataclasses import dataclass, field
from datetime import date, timedelta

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
TITLE_LINE = re.compile(r"intencje[^0-9+†]{0,60}(?P<range>[0-9].*)?", re.I)
TIMED_LINE = re.compile(rf"(?:godz\.? ?|g\. ?)?(?P<time>{TIME})[ .,:{DASHES}]*(?P<text>.*)", re.I)
SAME_MASS_LINE = re.compile(rf"(?:[•*{DASHES}] ?|[1-9]\) ?|[1-9]\. |(?=[+†]|śp\.))(.+)", re.I)
SECOND_TIME = re.compile(rf"^(?:i )?{TIME}|\b{TIME}[ {DASHES}]*[+†]")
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


@dataclass
class IntentionParser:
    today: date
    result: ParsedIntentions = field(default_factory=ParsedIntentions)
    first_date: date | None = None
    expected_date: date | None = None
    current_date: date | None = None
    current_time: str | None = None

    def parse_line(self, line: str) -> None:
        if self.parse_title(line):
            return
        if heading := parse_day_heading(line):
            self.start_day(heading)
        elif match := TIMED_LINE.fullmatch(line):
            self.add_intention(match["time"], match["text"])
        elif self.current_time and (match := SAME_MASS_LINE.fullmatch(line)):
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

    def add_intention(self, time: str, text: str) -> None:
        self.current_time = normalize_time(time)
        if self.current_date is None:
            raise LineError(LineErrorCode.MISSING_DATE)
        if not text:
            raise LineError(LineErrorCode.MISSING_TEXT)
        if len(text) > MAX_INTENTION_LENGTH:
            raise LineError(LineErrorCode.TEXT_TOO_LONG)
        if SECOND_TIME.search(text):
            raise LineError(LineErrorCode.MULTIPLE_TIMES)
        self.result.intentions.append(IntentionInput(self.current_date, self.current_time, text))


def normalize_line(line: str) -> str:
    """Compose diacritics, remove invisible format characters and collapse whitespace."""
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
