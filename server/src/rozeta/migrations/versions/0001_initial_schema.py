"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "adoration_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adoration_entries")),
        sa.UniqueConstraint(
            "date", "description", name=op.f("uq_adoration_entries_date_description")
        ),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "news",
                "announcement",
                "report",
                "pilgrimage",
                name="articlecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("lead", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_file_name", sa.Text(), nullable=True),
        sa.Column("important", sa.Boolean(), nullable=False),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("should_notify", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(
        op.f("ix_articles_category_published_at_id"),
        "articles",
        ["category", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"], unique=False
    )
    op.create_table(
        "conscience_steps",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "decision",
                "examination",
                "practical",
                name="consciencestage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("commandment_number", sa.Integer(), nullable=True),
        sa.Column("heading", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conscience_steps")),
    )
    op.create_table(
        "content_revisions",
        sa.Column(
            "resource",
            sa.Enum(
                "announcements",
                "articles",
                "clergy",
                "diocese",
                "events",
                "explanations",
                "guides",
                "intentions",
                "liturgy",
                "parishes",
                "streams",
                name="publicresource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("resource", name=op.f("pk_content_revisions")),
    )
    op.create_table(
        "diocese",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("office_hours", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_diocese_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diocese")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "retreat",
                "pilgrimage",
                "formation",
                "recollection",
                "other",
                name="eventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("should_notify", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_events_complete_coordinates")
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_events_start_before_end")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_end"), "events", ["end"], unique=False)
    op.create_table(
        "explanations",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("passage_ref", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_explanations")),
    )
    op.create_table(
        "fixed_celebrations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("month", sa.Integer(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column(
            "rank",
            sa.Enum(
                "solemnity",
                "feast",
                "memorial",
                "optional",
                "weekday",
                name="rank",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "color",
            sa.Enum(
                "white",
                "red",
                "green",
                "violet",
                "rose",
                "black",
                "gold",
                name="liturgicalcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("precedence", sa.Integer(), nullable=False),
        sa.Column("is_obligation", sa.Boolean(), nullable=False),
        sa.Column("has_proper_readings", sa.Boolean(), nullable=False),
        sa.Column("valid_from_year", sa.Integer(), nullable=True),
        sa.Column("is_national", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rank <> 'weekday'", name=op.f("ck_fixed_celebrations_valid_rank")),
        sa.CheckConstraint(
            "make_date(2000, month, day) IS NOT NULL", name=op.f("ck_fixed_celebrations_valid_date")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixed_celebrations")),
    )
    op.create_table(
        "formation_items",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_formation_items")),
    )
    op.create_table(
        "lectio_prompt_sets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "season",
            sa.Enum(
                "advent",
                "christmas",
                "lent",
                "triduum",
                "easter",
                "ordinary",
                name="season",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reading", sa.Text(), nullable=False),
        sa.Column("meditation", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("prayer", sa.Text(), nullable=False),
        sa.Column("silence", sa.Text(), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lectio_prompt_sets")),
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_posted_at"), "notices", ["posted_at"], unique=False)
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="deliverystatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mail")),
    )
    op.create_index(
        op.f("ix_outbox_mail_status_next_attempt_at"),
        "outbox_mail",
        ["status", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "parishes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("parish", "shrine", name="parishtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("patron", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("deanery", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("sick_call_phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("office_hours", sa.Text(), nullable=True),
        sa.Column("photo_file_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=True),
        sa.Column("stream_live_override", sa.Boolean(), nullable=True),
        sa.Column("stream_override_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(stream_live_override IS NULL) = (stream_override_expires_at IS NULL)",
            name=op.f("ck_parishes_stream_override_expires"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parishes")),
        sa.UniqueConstraint("external_id", name=op.f("uq_parishes_external_id")),
    )
    op.create_table(
        "prayer_sets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("celebration_id", sa.Text(), nullable=True),
        sa.Column(
            "mass_type",
            sa.Enum(
                "day",
                "evening",
                "vigil",
                "night",
                "dawn",
                "chrism",
                "formulary_1",
                "formulary_2",
                "formulary_3",
                name="masstype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "saint_class",
            sa.Enum(
                "blessed_virgin_mary",
                "angels",
                "apostles",
                "martyrs",
                "pastors",
                "missionaries",
                "doctors",
                "virgins",
                "religious",
                "works_of_mercy",
                "educators",
                "holy_men_and_women",
                "church_dedication",
                name="saintclass",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "season",
            sa.Enum(
                "advent",
                "christmas",
                "lent",
                "triduum",
                "easter",
                "ordinary",
                name="season",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("mass_intro", sa.Text(), nullable=False),
        sa.Column("invitation", sa.Text(), nullable=True),
        sa.Column("petitions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("conclusion", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(date, celebration_id, saint_class, season) > 0",
            name=op.f("ck_prayer_sets_has_scope"),
        ),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_prayer_sets_valid_weekday")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prayer_sets")),
        sa.UniqueConstraint(
            "date",
            "celebration_id",
            "saint_class",
            "season",
            "mass_type",
            "weekday",
            name="uq_prayer_sets_scope",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "primary_masses",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("celebration_id", sa.Text(), nullable=False),
        sa.Column(
            "mass_type",
            sa.Enum(
                "day",
                "evening",
                "vigil",
                "night",
                "dawn",
                "chrism",
                "formulary_1",
                "formulary_2",
                "formulary_3",
                name="masstype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_primary_masses")),
    )
    op.create_table(
        "push_devices",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_table(
        "push_messages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_path", sa.Text(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dispatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_messages")),
        sa.UniqueConstraint("key", name=op.f("uq_push_messages_key")),
    )
    op.create_index(
        op.f("ix_push_messages_send_at"),
        "push_messages",
        ["send_at"],
        unique=False,
        postgresql_where="dispatched_at IS NULL",
    )
    op.create_table(
        "reading_sets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("celebration_id", sa.Text(), nullable=False),
        sa.Column(
            "mass_type",
            sa.Enum(
                "day",
                "evening",
                "vigil",
                "night",
                "dawn",
                "chrism",
                "formulary_1",
                "formulary_2",
                "formulary_3",
                name="masstype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "sunday_cycle",
            sa.Enum("A", "B", "C", name="sundaycycle", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "weekday_cycle",
            sa.Enum("I", "II", name="weekdaycycle", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("audio_file_name", sa.Text(), nullable=True),
        sa.Column("audio_byte_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reading_sets")),
        sa.UniqueConstraint(
            "celebration_id",
            "mass_type",
            "sunday_cycle",
            "weekday_cycle",
            name="uq_reading_sets_natural_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "retreats",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_retreats_date_order")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retreats")),
    )
    op.create_index(op.f("ix_retreats_end_date"), "retreats", ["end_date"], unique=False)
    op.create_table(
        "sacrament_guides",
        sa.Column(
            "id",
            sa.Enum(
                "baptism",
                "confirmation",
                "eucharist",
                "penance",
                "anointing",
                "holy_orders",
                "marriage",
                name="sacrament",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("preparation", sa.Text(), nullable=False),
        sa.Column("documents", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sacrament_guides")),
    )
    op.create_table(
        "saint_texts",
        sa.Column("celebration_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("prayer", sa.Text(), nullable=False),
        sa.Column(
            "saint_class",
            sa.Enum(
                "blessed_virgin_mary",
                "angels",
                "apostles",
                "martyrs",
                "pastors",
                "missionaries",
                "doctors",
                "virgins",
                "religious",
                "works_of_mercy",
                "educators",
                "holy_men_and_women",
                "church_dedication",
                name="saintclass",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("celebration_id", name=op.f("pk_saint_texts")),
    )
    op.create_table(
        "seeded_content_keys",
        sa.Column("directory", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("directory", "key", name=op.f("pk_seeded_content_keys")),
    )
    op.create_table(
        "sign_in_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_sign_in_counters")),
    )
    op.create_index(
        op.f("ix_sign_in_counters_expires_at"), "sign_in_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "usage_counters",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "screen",
            sa.Enum(
                "Today",
                "Readings",
                "Saint",
                "Reflection",
                "LiturgyHelper",
                "LiturgicalCalendar",
                "Adoration",
                "Explanations",
                "Sacraments",
                "News",
                "Article",
                "SavedArticles",
                "Events",
                "MyParish",
                "FindMass",
                "ParishCatalogue",
                "ParishDetail",
                "Streams",
                "ClergyDirectory",
                name="usagescreen",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("view_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("date", "screen", name=op.f("pk_usage_counters")),
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("week_of", sa.Date(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parish_id"],
            ["parishes.id"],
            name=op.f("fk_announcements_parish_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        sa.UniqueConstraint(
            "parish_id", "week_of", name=op.f("uq_announcements_parish_id_week_of")
        ),
    )
    op.create_table(
        "calendar_overrides",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("celebration_id", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column(
            "rank",
            sa.Enum(
                "solemnity",
                "feast",
                "memorial",
                "optional",
                "weekday",
                name="rank",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint("rank <> 'weekday'", name=op.f("ck_calendar_overrides_valid_rank")),
        sa.CheckConstraint(
            "extract(year FROM date) = year", name=op.f("ck_calendar_overrides_date_in_year")
        ),
        sa.ForeignKeyConstraint(
            ["celebration_id"],
            ["fixed_celebrations.id"],
            name=op.f("fk_calendar_overrides_celebration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_overrides")),
        sa.UniqueConstraint(
            "celebration_id", "year", name=op.f("uq_calendar_overrides_celebration_id_year")
        ),
    )
    op.create_table(
        "churches",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["parish_id"], ["parishes.id"], name=op.f("fk_churches_parish_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_churches")),
        sa.UniqueConstraint("parish_id", "name", name=op.f("uq_churches_parish_id_name")),
    )
    op.create_table(
        "clergy",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("bishop", "priest", name="clergyrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=True),
        sa.Column("photo_file_name", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("name_day", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["parish_id"], ["parishes.id"], name=op.f("fk_clergy_parish_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clergy")),
        sa.UniqueConstraint("external_id", name=op.f("uq_clergy_external_id")),
    )
    op.create_index(op.f("ix_clergy_parish_id"), "clergy", ["parish_id"], unique=False)
    op.create_table(
        "day_overrides",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parish_id"],
            ["parishes.id"],
            name=op.f("fk_day_overrides_parish_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_overrides")),
        sa.UniqueConstraint("parish_id", "date", name=op.f("uq_day_overrides_parish_id_date")),
    )
    op.create_index(op.f("ix_day_overrides_date"), "day_overrides", ["date"], unique=False)
    op.create_table(
        "feast_reminders",
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("sent_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parish_id"],
            ["parishes.id"],
            name=op.f("fk_feast_reminders_parish_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("parish_id", name=op.f("pk_feast_reminders")),
    )
    op.create_table(
        "intentions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parish_id"], ["parishes.id"], name=op.f("fk_intentions_parish_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intentions")),
    )
    op.create_index(
        op.f("ix_intentions_parish_id_date"), "intentions", ["parish_id", "date"], unique=False
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("message_id", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="deliverystatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["push_devices.id"],
            name=op.f("fk_push_deliveries_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["push_messages.id"],
            name=op.f("fk_push_deliveries_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_device_id"), "push_deliveries", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_message_id"), "push_deliveries", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_status_next_attempt_at"),
        "push_deliveries",
        ["status", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "readings",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("reading_set_id", sa.Integer(), nullable=False),
        sa.Column("section_index", sa.Integer(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "procession_gospel",
                "first_reading",
                "psalm",
                "second_reading",
                "third_reading",
                "fourth_reading",
                "fifth_reading",
                "sixth_reading",
                "seventh_reading",
                "epistle",
                "sequence",
                "acclamation",
                "gospel",
                name="sectionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("heading", sa.Text(), nullable=True),
        sa.Column("refrain", sa.Text(), nullable=True),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reading_set_id"],
            ["reading_sets.id"],
            name=op.f("fk_readings_reading_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_readings")),
        sa.UniqueConstraint(
            "reading_set_id",
            "section_index",
            "option_index",
            name=op.f("uq_readings_reading_set_id_section_index_option_index"),
        ),
    )
    op.create_table(
        "schedule_cells",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column(
            "column",
            sa.Enum(
                "sunday_schedule",
                "weekday_schedule",
                name="schedulecolumn",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_parsed", sa.Boolean(), nullable=False),
        sa.Column("times_digest", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parish_id"],
            ["parishes.id"],
            name=op.f("fk_schedule_cells_parish_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_cells")),
        sa.UniqueConstraint("parish_id", "column", name=op.f("uq_schedule_cells_parish_id_column")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("login", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "administrator",
                "editor",
                "chancellor",
                "bursar",
                "priest",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("clergy_id", sa.Integer(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("can_edit_parish", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "role != 'priest' OR clergy_id IS NOT NULL", name=op.f("ck_accounts_priest_has_clergy")
        ),
        sa.ForeignKeyConstraint(
            ["clergy_id"], ["clergy.id"], name=op.f("fk_accounts_clergy_id"), ondelete="RESTRICT"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("clergy_id", name=op.f("uq_accounts_clergy_id")),
        sa.UniqueConstraint("login", name=op.f("uq_accounts_login")),
    )
    op.create_index(op.f("ix_accounts_email"), "accounts", ["email"], unique=False)
    op.create_table(
        "cash_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("clergy_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clergy_id"],
            ["clergy.id"],
            name=op.f("fk_cash_entries_clergy_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_entries")),
        sa.UniqueConstraint("external_id", name=op.f("uq_cash_entries_external_id")),
    )
    op.create_index(
        op.f("ix_cash_entries_clergy_id_date_id"),
        "cash_entries",
        ["clergy_id", "date", "id"],
        unique=False,
    )
    op.create_table(
        "certificates",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("clergy_id", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clergy_id"],
            ["clergy.id"],
            name=op.f("fk_certificates_clergy_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certificates")),
    )
    op.create_index(op.f("ix_certificates_clergy_id"), "certificates", ["clergy_id"], unique=False)
    op.create_table(
        "mass_times",
        sa.Column("parish_id", sa.Integer(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("week_of_month", sa.Integer(), nullable=True),
        sa.Column("season_from", sa.Date(), nullable=True),
        sa.Column("season_to", sa.Date(), nullable=True),
        sa.Column("repeats_yearly", sa.Boolean(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "summer_time",
                "winter_time",
                "summer",
                "winter",
                "july_august",
                "advent",
                "lent",
                name="period",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "excluded_period",
            sa.Enum(
                "summer_time",
                "winter_time",
                "summer",
                "winter",
                "july_august",
                "advent",
                "lent",
                name="period",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "source_column",
            sa.Enum(
                "sunday_schedule",
                "weekday_schedule",
                name="schedulecolumn",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("church_id", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "mass",
                "liturgy",
                "confession",
                "adoration",
                name="servicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_streamed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["church_id"], ["churches.id"], name=op.f("fk_mass_times_church_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parish_id"], ["parishes.id"], name=op.f("fk_mass_times_parish_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mass_times")),
    )
    op.create_index(op.f("ix_mass_times_church_id"), "mass_times", ["church_id"], unique=False)
    op.create_index(op.f("ix_mass_times_parish_id"), "mass_times", ["parish_id"], unique=False)
    op.create_table(
        "obligations",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("clergy_id", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["clergy_id"], ["clergy.id"], name=op.f("fk_obligations_clergy_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_obligations")),
    )
    op.create_index(op.f("ix_obligations_clergy_id"), "obligations", ["clergy_id"], unique=False)
    op.create_table(
        "override_times",
        sa.Column("override_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("church_id", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "mass",
                "liturgy",
                "confession",
                "adoration",
                name="servicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_streamed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["church_id"],
            ["churches.id"],
            name=op.f("fk_override_times_church_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["override_id"],
            ["day_overrides.id"],
            name=op.f("fk_override_times_override_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_override_times")),
    )
    op.create_index(
        op.f("ix_override_times_church_id"), "override_times", ["church_id"], unique=False
    )
    op.create_index(
        op.f("ix_override_times_override_id"), "override_times", ["override_id"], unique=False
    )
    op.create_table(
        "reflections",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("author_clergy_id", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_clergy_id"],
            ["clergy.id"],
            name=op.f("fk_reflections_author_clergy_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reflections")),
    )
    op.create_index(
        op.f("ix_reflections_author_clergy_id"), "reflections", ["author_clergy_id"], unique=False
    )
    op.create_index(op.f("ix_reflections_date"), "reflections", ["date"], unique=False)
    op.create_table(
        "retreat_registrations",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("retreat_id", sa.Integer(), nullable=False),
        sa.Column("clergy_id", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "none",
                "registered",
                "waitlist",
                name="registrationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state IN ('registered', 'waitlist')",
            name=op.f("ck_retreat_registrations_stored_state"),
        ),
        sa.ForeignKeyConstraint(
            ["clergy_id"],
            ["clergy.id"],
            name=op.f("fk_retreat_registrations_clergy_id"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["retreat_id"],
            ["retreats.id"],
            name=op.f("fk_retreat_registrations_retreat_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retreat_registrations")),
        sa.UniqueConstraint(
            "retreat_id", "clergy_id", name=op.f("uq_retreat_registrations_retreat_id_clergy_id")
        ),
    )
    op.create_index(
        op.f("ix_retreat_registrations_clergy_id"),
        "retreat_registrations",
        ["clergy_id"],
        unique=False,
    )
    op.create_table(
        "account_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("app", "admin", name="sessionkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_account_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_sessions")),
    )
    op.create_index(
        op.f("ix_account_sessions_account_id"), "account_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=True),
        sa.Column("account_login", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "delete",
                "import",
                "export",
                "send",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_audit_entries_account_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_account_id"), "audit_entries", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_table(
        "password_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation", "password_reset", name="linkpurpose", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_password_links_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_links")),
    )
    op.create_index(
        op.f("ix_password_links_account_id"), "password_links", ["account_id"], unique=False
    )
