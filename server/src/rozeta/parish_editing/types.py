"""Enumerations of the parish editing package, with their Polish labels."""

from enum import StrEnum


class LineErrorCode(StrEnum):
    UNRECOGNIZED = "unrecognized"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    WEEKDAY_MISMATCH = "weekday_mismatch"
    DISTANT_DATE = "distant_date"
    MISSING_DATE = "missing_date"
    MISSING_TEXT = "missing_text"
    MULTIPLE_TIMES = "multiple_times"
    TEXT_TOO_LONG = "text_too_long"


LINE_ERROR_LABELS = {
    LineErrorCode.UNRECOGNIZED: "To nie jest ani sama data, ani godzina z intencją.",
    LineErrorCode.INVALID_DATE: "Podaj poprawny dzień i miesiąc.",
    LineErrorCode.AMBIGUOUS_DATE: "To data czy godzina? Napisz np. „9 maja” albo „9:05”.",
    LineErrorCode.WEEKDAY_MISMATCH: "Dzień tygodnia nie zgadza się z datą.",
    LineErrorCode.DISTANT_DATE: "Tę datę dzieli od pierwszego dnia ponad miesiąc.",
    LineErrorCode.MISSING_DATE: "Nad tym wierszem brakuje poprawnej daty.",
    LineErrorCode.MISSING_TEXT: "Po godzinie brakuje treści intencji.",
    LineErrorCode.MULTIPLE_TIMES: "Każdą godzinę wpisz w osobnym wierszu.",
    LineErrorCode.TEXT_TOO_LONG: "Intencja jest za długa.",
}


class LineError(Exception):
    def __init__(self, code: LineErrorCode) -> None:
        super().__init__(f"The line was rejected with code={code}.")
        self.code = code
