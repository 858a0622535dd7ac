"""Turns a cell into clauses of entries, without deciding what a heading applies to."""

import html
import re
from dataclasses import replace
from functools import cache, reduce

from lark import Lark, Token, Tree, UnexpectedInput

from rozeta.parishes.schedule_cells.ambiguity import validate_remark
from rozeta.parishes.schedule_cells.churches import parse_church
from rozeta.parishes.schedule_cells.seasons import parse_season
from rozeta.parishes.schedule_cells.types import (
    WORKDAYS,
    Entry,
    Item,
    QualifiedTime,
    Qualifiers,
    ScheduleCellError,
)
from rozeta.parishes.schedule_cells.vocabulary import TERMINALS
from rozeta.parishes.schedule_cells.weekdays import (
    EXCEPT,
    parse_monthly_weekday,
    parse_weekday_list,
)

GRAMMAR = """
start: clause (_SEMICOLON clause)*
clause: entry (_COMMA entry)*
entry: heading? item (AND? item)* suffix?
heading: _qualifier+ (":" | "-")? | "(" _qualifier ")"
item: TIME bracket*
suffix: "-"? _qualifier+ bracket?
bracket: "(" _content+ ")" | "/" _content+ "/"
_content: _qualifier | TIME | _COMMA | ":" | "-"
_qualifier: MONTHLY_WEEKDAY | WEEKDAYS | ALL_WORKDAYS | REMAINING_DAYS | SEASON
          | NOTE | STREAM | ADDITIONAL | CHURCH
%ignore FILLER
%ignore STRAY_COMMA
"""
# Each character maps to one character, so a token's position also holds in the original text.
ASCII_TABLE = str.maketrans("ąćęłńóśźżĄĆĘŁŃÓŚŹŻ–—[]", "acelnoszzACELNOSZZ--()")
REGULAR_TIME = re.compile(r"[0-9][.:][0-9][0-9]")
EARLIEST_HOUR = 5
CONSTANT_QUALIFIERS = {
    "ALL_WORKDAYS": Qualifiers(weekdays=WORKDAYS),
    "REMAINING_DAYS": Qualifiers(weekdays=WORKDAYS, is_on_remaining_days=True),
    "STREAM": Qualifiers(is_streamed=True),
    "ADDITIONAL": Qualifiers(is_additional=True),
}

Node = Tree[Token]


@cache
def create_parser() -> Lark:
    terminals = (
        f"{name}.{len(TERMINALS) - index}: /{pattern}/i"
        for index, (name, pattern) in enumerate(TERMINALS.items())
    )
    return Lark(
        GRAMMAR + "\n".join(terminals), parser="lalr", lexer="basic", g_regex_flags=re.ASCII
    )


def list_subtrees(node: Node, name: str) -> list[Node]:
    return [child for child in node.children if isinstance(child, Tree) and child.data == name]


def list_tokens(node: Node) -> list[Token]:
    return [child for child in node.children if isinstance(child, Token)]


def read_time(token: Token, text: str) -> str:
    hour, minute = map(int, re.findall(r"[0-9]+", token))
    if not EARLIEST_HOUR <= hour <= 23:
        raise ScheduleCellError(f"{token.value!r} is not between {EARLIEST_HOUR}:00 and 23:55.")
    if hour < minute <= 23 and not REGULAR_TIME.search(text):
        raise ScheduleCellError(f"{token.value!r} can be one time or two hours.")
    return f"{hour:02}:{minute:02}"


def read_qualifier(token: Token, text: str) -> Qualifiers:
    folded_text = token.lower()
    original_text = text[token.start_pos : token.end_pos]
    match token.type:
        case "MONTHLY_WEEKDAY":
            return parse_monthly_weekday(folded_text)
        case "WEEKDAYS":
            return parse_weekday_list(folded_text)
        case "SEASON":
            return Qualifiers(season=parse_season(folded_text))
        case "NOTE":
            return Qualifiers(note=original_text)
        case "CHURCH":
            return parse_church(folded_text, original_text)
    return CONSTANT_QUALIFIERS[token.type]


def read_qualifiers(node: Node, text: str) -> Qualifiers:
    values = (read_qualifier(token, text) for token in list_tokens(node) if token.type != "TIME")
    qualifiers = reduce(Qualifiers.merge_with, values, Qualifiers())
    if qualifiers.weekdays and qualifiers.season:
        raise ScheduleCellError("A weekday beside a season can mean either of them or both.")
    return qualifiers


def apply_brackets(item: Item, node: Node, text: str) -> Item:
    for bracket in list_subtrees(node, "bracket"):
        qualifiers = read_qualifiers(bracket, text)
        times = [read_time(token, text) for token in list_tokens(bracket) if token.type == "TIME"]
        if not times:
            validate_remark(qualifiers)
            item = replace(item, qualifiers=item.qualifiers.merge_with(qualifiers))
        elif any(re.match(EXCEPT, token.lower()) for token in list_tokens(bracket)):
            raise ScheduleCellError(f"An exception can belong to {item.time} or to {times[0]}.")
        elif len(times) == 1 and item.alternative is None:
            item = replace(item, alternative=QualifiedTime(times[0], qualifiers))
        else:
            raise ScheduleCellError(f"{item.time} has several times in brackets.")
    return item


def validate_adjacent_items(node: Node, items: list[Item]) -> None:
    """Reject qualifiers that could belong to either of two times with no comma between them."""
    is_joined_by_and = bool(list_tokens(node))
    if is_joined_by_and and any(item.qualifiers.get_field_names() - {"note"} for item in items):
        raise ScheduleCellError("A qualifier of times joined by 'i' can apply to one or to both.")
    for item, next_node in zip(items, list_subtrees(node, "item")[1:], strict=False):
        has_hour_marker = not list_tokens(next_node)[0][0].isdigit()
        if (item.qualifiers.weekdays or item.qualifiers.season) and not has_hour_marker:
            raise ScheduleCellError(f"The bracket after {item.time} can belong to the next time.")


def read_entry(node: Node, text: str) -> Entry:
    items = [
        apply_brackets(Item(read_time(list_tokens(child)[0], text), Qualifiers()), child, text)
        for child in list_subtrees(node, "item")
    ]
    for suffix in list_subtrees(node, "suffix"):
        remark = read_qualifiers(suffix, text)
        validate_remark(remark)
        qualifiers = items[-1].qualifiers.merge_with(remark)
        items[-1] = apply_brackets(replace(items[-1], qualifiers=qualifiers), suffix, text)
    validate_adjacent_items(node, items)
    headings = list_subtrees(node, "heading")
    return Entry(read_qualifiers(headings[0], text) if headings else None, items)


def read_clauses(cell: str) -> list[list[Entry]]:
    """Return the entries of each clause. Semicolons and line breaks separate clauses."""
    text = " ".join(html.unescape(cell).replace("\n", ";").split()).strip(" ,;-").rstrip(" ,;.")
    try:
        tree = create_parser().parse(text.translate(ASCII_TABLE))
    except UnexpectedInput as error:
        excerpt = text[error.pos_in_stream :][:30]
        raise ScheduleCellError(f"The schedule has an unknown form at {excerpt!r}.") from None
    return [
        [read_entry(entry, text) for entry in list_subtrees(clause, "entry")]
        for clause in list_subtrees(tree, "clause")
    ]
