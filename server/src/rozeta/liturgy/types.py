from enum import StrEnum

from rozeta.liturgical_calendar.types import Season


class MassType(StrEnum):
    """In the order in which a day offers them."""

    DAY = "day"
    EVENING = "evening"
    VIGIL = "vigil"
    NIGHT = "night"
    DAWN = "dawn"
    CHRISM = "chrism"
    FORMULARY_1 = "formulary_1"
    FORMULARY_2 = "formulary_2"
    FORMULARY_3 = "formulary_3"


class SectionKind(StrEnum):
    PROCESSION_GOSPEL = "procession_gospel"
    FIRST_READING = "first_reading"
    PSALM = "psalm"
    SECOND_READING = "second_reading"
    THIRD_READING = "third_reading"
    FOURTH_READING = "fourth_reading"
    FIFTH_READING = "fifth_reading"
    SIXTH_READING = "sixth_reading"
    SEVENTH_READING = "seventh_reading"
    EPISTLE = "epistle"
    SEQUENCE = "sequence"
    ACCLAMATION = "acclamation"
    GOSPEL = "gospel"


MASS_TYPE_LABELS = {
    MassType.DAY: "Msza w dzień",
    MassType.EVENING: "Msza wieczorna",
    MassType.VIGIL: "Msza wigilii",
    MassType.NIGHT: "Msza w nocy",
    MassType.DAWN: "Msza o świcie",
    MassType.CHRISM: "Msza Krzyżma",
    MassType.FORMULARY_1: "Msza I",
    MassType.FORMULARY_2: "Msza II",
    MassType.FORMULARY_3: "Msza III",
}
SECTION_KIND_LABELS = {
    SectionKind.PROCESSION_GOSPEL: "Ewangelia procesji",
    SectionKind.FIRST_READING: "Pierwsze czytanie",
    SectionKind.PSALM: "Psalm",
    SectionKind.SECOND_READING: "Drugie czytanie",
    SectionKind.THIRD_READING: "Trzecie czytanie",
    SectionKind.FOURTH_READING: "Czwarte czytanie",
    SectionKind.FIFTH_READING: "Piąte czytanie",
    SectionKind.SIXTH_READING: "Szóste czytanie",
    SectionKind.SEVENTH_READING: "Siódme czytanie",
    SectionKind.EPISTLE: "Epistoła",
    SectionKind.SEQUENCE: "Sekwencja",
    SectionKind.ACCLAMATION: "Aklamacja",
    SectionKind.GOSPEL: "Ewangelia",
}


class SaintClass(StrEnum):
    """The Missal's common from which a saint's Mass takes its prayers."""

    BLESSED_VIRGIN_MARY = "blessed_virgin_mary"
    ANGELS = "angels"
    APOSTLES = "apostles"
    MARTYRS = "martyrs"
    PASTORS = "pastors"
    MISSIONARIES = "missionaries"
    DOCTORS = "doctors"
    VIRGINS = "virgins"
    RELIGIOUS = "religious"
    WORKS_OF_MERCY = "works_of_mercy"
    EDUCATORS = "educators"
    HOLY_MEN_AND_WOMEN = "holy_men_and_women"
    CHURCH_DEDICATION = "church_dedication"


SAINT_CLASS_LABELS = {
    SaintClass.BLESSED_VIRGIN_MARY: "O Najświętszej Maryi Pannie",
    SaintClass.ANGELS: "O aniołach",
    SaintClass.APOSTLES: "O apostołach i ewangelistach",
    SaintClass.MARTYRS: "O męczennikach",
    SaintClass.PASTORS: "O pasterzach",
    SaintClass.MISSIONARIES: "O misjonarzach",
    SaintClass.DOCTORS: "O doktorach Kościoła",
    SaintClass.VIRGINS: "O dziewicach",
    SaintClass.RELIGIOUS: "O zakonnikach",
    SaintClass.WORKS_OF_MERCY: "O pełniących dzieła miłosierdzia",
    SaintClass.EDUCATORS: "O wychowawcach",
    SaintClass.HOLY_MEN_AND_WOMEN: "O świętych mężczyznach i kobietach",
    SaintClass.CHURCH_DEDICATION: "Rocznica poświęcenia kościoła",
}
SEASON_LABELS = {
    Season.ADVENT: "Adwent",
    Season.CHRISTMAS: "Okres Narodzenia Pańskiego",
    Season.LENT: "Wielki Post",
    Season.TRIDUUM: "Triduum Paschalne",
    Season.EASTER: "Okres wielkanocny",
    Season.ORDINARY: "Okres zwykły",
}
