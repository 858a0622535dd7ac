from enum import StrEnum


class ObligationState(StrEnum):
    DUE = "due"
    DONE = "done"
    OVERDUE = "overdue"


class FormationKind(StrEnum):
    MATERIAL = "material"
    MEETING = "meeting"


class RegistrationState(StrEnum):
    NONE = "none"
    REGISTERED = "registered"
    WAITLIST = "waitlist"


OBLIGATION_STATE_LABELS = {
    ObligationState.DUE: "Do wykonania",
    ObligationState.DONE: "Wykonano",
    ObligationState.OVERDUE: "Po terminie",
}
FORMATION_KIND_LABELS = {FormationKind.MATERIAL: "Materiał", FormationKind.MEETING: "Spotkanie"}
REGISTRATION_STATE_LABELS = {
    RegistrationState.NONE: "Brak zgłoszenia",
    RegistrationState.REGISTERED: "Zapisany",
    RegistrationState.WAITLIST: "Lista rezerwowa",
}
