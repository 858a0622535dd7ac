from enum import StrEnum


class Sacrament(StrEnum):
    """In the Catechism's order."""

    BAPTISM = "baptism"
    CONFIRMATION = "confirmation"
    EUCHARIST = "eucharist"
    PENANCE = "penance"
    ANOINTING = "anointing"
    HOLY_ORDERS = "holy_orders"
    MARRIAGE = "marriage"


class ConscienceStage(StrEnum):
    DECISION = "decision"
    EXAMINATION = "examination"
    PRACTICAL = "practical"


SACRAMENT_LABELS = {
    Sacrament.BAPTISM: "Chrzest",
    Sacrament.CONFIRMATION: "Bierzmowanie",
    Sacrament.EUCHARIST: "Eucharystia",
    Sacrament.PENANCE: "Pokuta i pojednanie",
    Sacrament.ANOINTING: "Namaszczenie chorych",
    Sacrament.HOLY_ORDERS: "Święcenia",
    Sacrament.MARRIAGE: "Małżeństwo",
}
CONSCIENCE_STAGE_LABELS = {
    ConscienceStage.DECISION: "Decyzja",
    ConscienceStage.EXAMINATION: "Rachunek sumienia",
    ConscienceStage.PRACTICAL: "Wskazówki praktyczne",
}
