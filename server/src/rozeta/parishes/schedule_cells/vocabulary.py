"""The grammar's terminals. They match text without diacritics and with single spaces."""

from rozeta.parishes.schedule_cells import seasons, weekdays
from rozeta.parishes.schedule_cells.churches import CHURCH_NOUN

HOUR_MARKER = r"(?:o )?(?:godz(?:ina|inie|iny)?|g)\b\.?:? ?|o "
TIME = rf"(?:{HOUR_MARKER})?[0-9][0-9]?(?:[.:] ?|,)[0-5][05](?![0-9])"
NOTE = (
    r"(?:suma|rodzinna|mlodziezowa|akademicka|konwentualna|szkolna|trydencka"
    r"|z nieszporami|liturgia niedzielna|po lacinie|(?:w\.? )?(?:j\. ?|jezyku )[a-z]+"
    r"|(?:dla |z udzialem )?(?:dzieci|mlodziezy|przedszkolakow|studentow|rodzin|doroslych|chorych)"
    r"(?: i mlodziezy)?)\b"
)

# Capitalized words that describe a time or another service, and so cannot name a church.
RESERVED_WORD = (
    rf"(?i:{weekdays.WEEKDAY}|{weekdays.MONTHLY_WEEKDAY}|{seasons.SEASON}|{NOTE}"
    r"|(?:nie|brak|tylko|lub|albo|co|od|do|po|wg|dni|rano|oraz|poza|swiet[ao]|boze|ferie)\b"
    r"|msz[aey]\b|godz\b|godzin|wieczor|poludni|codzien|okresow|nieregular|czasem|czasami|zwykle"
    r"|odwolan|nieczynn|zawieszon|wedlug|oprocz|dodatkow|kancelari|transmisj|nabozenstw|nieszpor"
    r"|rozaniec\b|gorzkie|droga\b|nowenn|koronk|adoracj|spowied|pasterk|rezurekcj|wielkanoc|wigili"
    r"|rorat|odpust|chrzest|chrzty|chrzcin|majowk|apel\b"
    r"|wypomin|procesj|litani|jutrzni|wystawieni|czuwani|kazani|katechez|spotkani|modlitw|intencj"
    r"|slub(?:y|u|ow|n[ae])?\b|pogrzeb|rocznic|zbiorow|popiel(?:ec|cow)|palmow|oktaw|uroczyst"
    r"|rekolekc|sezon|wyjatkow|tymczasow|chwilow|dawniej|remon(?:t|cie)|zmian|lacin|feri[ai]"
    r"|(?:majow|czerwcow|rozancow|pazdziernikow|adwentow|zimow|plenerow|polow)[ae]\b"
    r"|(?:czas|standard|doraz|okazj|przejsci|awaryj|weekend)(?:owo|nie)|zamien|zamkniet|otwart"
    r"|swietach|odwiedzin|odnowa|biblijn|rodzi(?:ce|na)\b|ojc(?:iec|owie)\b"
    r"|internet|internecie|facebook|radi[ou]\b)"
)
CHURCH_ADJECTIVE = r"(?:filialn|parafialn|szpitaln|cmentarn|zdrojow|pomocnicz)(?:a|ej|ym?)\b"
PROPER_NAME = rf"(?:(?:Kol|Ap|Sw|Najsw)\. ?)?(?!{RESERVED_WORD})[A-Z][A-Za-z]+\b"
NAME_LINK = r"(?: ?- ?| )(?:(?:we?|u|na|przy) |(?:pw|sw|bl)\. ?)*"
CHURCH = (
    rf"(?![IVX]+\b)(?:[Ww]e? |pw\. )?(?:{CHURCH_NOUN}|{PROPER_NAME})"
    rf"(?:{NAME_LINK}(?:{CHURCH_NOUN}|{CHURCH_ADJECTIVE}|{PROPER_NAME})){{0,6}}"
)

# In order of priority. Only CHURCH is case-sensitive.
TERMINALS = {
    "MONTHLY_WEEKDAY": weekdays.MONTHLY_WEEKDAY,
    "TIME": TIME,
    "WEEKDAYS": weekdays.WEEKDAY_LIST,
    "ALL_WORKDAYS": weekdays.ALL_WORKDAYS,
    "REMAINING_DAYS": weekdays.REMAINING_DAYS,
    "SEASON": seasons.SEASON,
    "NOTE": NOTE,
    "STREAM": r"(?:z )?transmisja\b",
    "ADDITIONAL": r"dodatkow[ao]\b|dod\.",
    "AND": r"(?:i|oraz)\b",
    "FILLER": r"msz[ae](?: swiet[ae]\b| sw\b\.?|\b):?|a\b| ",
    # The comma in "17.00, (zimą)", when nothing follows to which the bracket could belong.
    "STRAY_COMMA": r",(?=,? ?\([^()]*\)(?: ?;|$))",
    "CHURCH": rf"(?-i:{CHURCH})",
    "_SEMICOLON": r"[,. ]*;[;,. ]*",
    "_COMMA": r"[,.][,. ]*",
}
