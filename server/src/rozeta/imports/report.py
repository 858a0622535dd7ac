"""The outcome of one import."""

from dataclasses import dataclass, field

from rozeta.core.errors import DomainError

MAX_VALUE_LENGTH = 200


@dataclass(frozen=True)
class RowIssue:
    row_number: int
    column: str | None
    value: str | None
    error: DomainError

    def format_line(self) -> str:
        location = f"row {self.row_number}"
        if self.column:
            location += f", column {self.column}, value {(self.value or '')[:MAX_VALUE_LENGTH]!r}"
        return f"{location}: {self.error.message}"


@dataclass
class ImportReport:
    """`created` and `updated` hold one display label per record."""

    created: list[str] = field(default_factory=list)
    updated: list[str] = field(default_factory=list)
    unchanged_count: int = 0
    errors: list[RowIssue] = field(default_factory=list)
    warnings: list[RowIssue] = field(default_factory=list)
    unknown_columns: list[str] = field(default_factory=list)
    is_applied: bool = False

    def add_result(self, label: str, *, is_new: bool, is_changed: bool) -> None:
        if is_new:
            self.created.append(label)
        elif is_changed:
            self.updated.append(label)
        else:
            self.unchanged_count += 1

    def is_refused(self, *, skip_invalid: bool) -> bool:
        """Return whether the errors prevent the import as a whole."""
        has_valid_records = bool(self.created or self.updated or self.unchanged_count)
        return bool(self.errors) and not (skip_invalid and has_valid_records)

    def format_lines(self) -> list[str]:
        return [
            *(f"warning: unknown column {name!r} is ignored" for name in self.unknown_columns),
            *(f"warning: {issue.format_line()}" for issue in self.warnings),
            *(f"error: {issue.format_line()}" for issue in self.errors),
            f"{'Applied' if self.is_applied else 'Not applied'}: {len(self.created)} created, "
            f"{len(self.updated)} updated, {self.unchanged_count} unchanged, "
            f"{len(self.errors)} errors, {len(self.warnings)} warnings.",
        ]
