from enum import StrEnum


class ClergyRole(StrEnum):
    BISHOP = "bishop"
    PRIEST = "priest"


CLERGY_ROLE_LABELS = {ClergyRole.BISHOP: "Biskup", ClergyRole.PRIEST: "Ksiądz"}
