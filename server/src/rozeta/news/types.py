from enum import StrEnum


class ArticleCategory(StrEnum):
    NEWS = "news"
    ANNOUNCEMENT = "announcement"
    REPORT = "report"
    PILGRIMAGE = "pilgrimage"


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


ARTICLE_CATEGORY_LABELS = {
    ArticleCategory.NEWS: "Z diecezji",
    ArticleCategory.ANNOUNCEMENT: "Komunikaty",
    ArticleCategory.REPORT: "Relacje",
    ArticleCategory.PILGRIMAGE: "Pielgrzymki i spotkania",
}
ARTICLE_STATUS_LABELS = {
    ArticleStatus.DRAFT: "Szkic",
    ArticleStatus.SCHEDULED: "Zaplanowany",
    ArticleStatus.PUBLISHED: "Opublikowany",
}
