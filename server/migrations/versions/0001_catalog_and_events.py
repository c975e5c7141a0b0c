"""Create the catalog, events, broadcasts and standings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "channels",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("is_free_to_air", sa.Boolean(), nullable=False),
        sa.Column("page_url", sa.Text(), nullable=True),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("display_order", sa.Integer(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_operator_edited", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
    )
    op.create_table(
        "competitions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "sport_id",
            sa.Enum(
                "football",
                "basketball",
                "volleyball",
                "tennis",
                "handball",
                "mma",
                "american_football",
                "motorsport",
                name="sportid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "league",
                "cup",
                "tour",
                "series",
                name="competitiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("men", "women", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("has_bracket", sa.Boolean(), nullable=False),
        sa.Column("display_order", sa.Integer(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitions")),
    )
    op.create_table(
        "source_statuses",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_source_statuses")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "sport_id",
            sa.Enum(
                "football",
                "basketball",
                "volleyball",
                "tennis",
                "handball",
                "mma",
                "american_football",
                "motorsport",
                name="sportid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("abbreviation", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("club", "national", "athlete", name="teamkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("men", "women", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("primary_color", sa.Text(), nullable=True),
        sa.Column("secondary_color", sa.Text(), nullable=True),
        sa.Column("crest_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_table(
        "rights_rules",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("competition_id", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Text(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("evidence", sa.Text(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("is_operator_edited", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_rights_rules_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["competition_id"], ["competitions.id"], name=op.f("fk_rights_rules_competition_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rights_rules")),
    )
    op.create_table(
        "seasons",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("competition_id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["competition_id"], ["competitions.id"], name=op.f("fk_seasons_competition_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seasons")),
    )
    op.create_index(op.f("ix_seasons_competition_id"), "seasons", ["competition_id"], unique=False)
    op.create_table(
        "team_aliases",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("team_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_aliases_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", "team_id", name=op.f("pk_team_aliases")),
    )
    op.create_index(
        "ix_team_aliases_key_trigram",
        "team_aliases",
        ["key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"key": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_team_aliases_team_id"), "team_aliases", ["team_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("identity_key", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source_kind",
            sa.Enum(
                "listing", "openfootball", "feed", name="sourcekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sport_id",
            sa.Enum(
                "football",
                "basketball",
                "volleyball",
                "tennis",
                "handball",
                "mma",
                "american_football",
                "motorsport",
                name="sportid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("competition_id", sa.Text(), nullable=False),
        sa.Column("season_id", sa.Text(), nullable=True),
        sa.Column("round", sa.Text(), nullable=True),
        sa.Column("group_name", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_start_time_confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_start_set_by_operator", sa.Boolean(), nullable=False),
        sa.Column("has_no_broadcast", sa.Boolean(), nullable=False),
        sa.Column("home_team_id", sa.Text(), nullable=True),
        sa.Column("away_team_id", sa.Text(), nullable=True),
        sa.Column("participant_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("session_type", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "halftime",
                "finished",
                "postponed",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("minute", sa.Integer(), nullable=True),
        sa.Column("stoppage_minute", sa.Integer(), nullable=True),
        sa.Column("period", sa.Integer(), nullable=True),
        sa.Column("clock", sa.Text(), nullable=True),
        sa.Column("home_score", sa.Integer(), nullable=True),
        sa.Column("away_score", sa.Integer(), nullable=True),
        sa.Column(
            "period_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "shootout_score",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "result_type",
            sa.Enum(
                "extra_time",
                "penalties",
                "awarded",
                "retired",
                "walkover",
                "abandoned",
                name="resulttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "winner",
            sa.Enum("home", "away", name="side", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "game", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "fight", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "laps", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("venue_name", sa.Text(), nullable=True),
        sa.Column("venue_city", sa.Text(), nullable=True),
        sa.Column("referee_name", sa.Text(), nullable=True),
        sa.Column("home_formation", sa.Text(), nullable=True),
        sa.Column("away_formation", sa.Text(), nullable=True),
        sa.Column(
            "results", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "incidents", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "lineups", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "stats", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["away_team_id"], ["teams.id"], name=op.f("fk_events_away_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["competition_id"], ["competitions.id"], name=op.f("fk_events_competition_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_team_id"], ["teams.id"], name=op.f("fk_events_home_team_id")
        ),
        sa.ForeignKeyConstraint(["season_id"], ["seasons.id"], name=op.f("fk_events_season_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_identity_key"), "events", ["identity_key"], unique=False)
    op.create_index(
        "ix_events_in_play",
        "events",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('live', 'halftime')"),
    )
    op.create_index(
        op.f("ix_events_participant_ids"),
        "events",
        ["participant_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_events_season_id_start_at"), "events", ["season_id", "start_at"], unique=False
    )
    op.create_index(op.f("ix_events_start_at"), "events", ["start_at"], unique=False)
    op.create_table(
        "feed_tables",
        sa.Column("season_id", sa.Text(), nullable=False),
        sa.Column(
            "rows", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_feed_tables_season_id")
        ),
        sa.PrimaryKeyConstraint("season_id", name=op.f("pk_feed_tables")),
    )
    op.create_table(
        "point_deductions",
        sa.Column("season_id", sa.Text(), nullable=False),
        sa.Column("team_id", sa.Text(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_point_deductions_season_id")
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_point_deductions_team_id")
        ),
        sa.PrimaryKeyConstraint("season_id", "team_id", name=op.f("pk_point_deductions")),
    )
    op.create_table(
        "broadcasts",
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "operator", "feed", "xmltv", name="broadcastsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("channel_id", sa.Text(), nullable=False),
        sa.Column("watch_url", sa.Text(), nullable=True),
        sa.Column("is_free_to_air", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_broadcasts_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_broadcasts_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "source", "channel_id", name=op.f("pk_broadcasts")),
    )
    op.create_table(
        "event_source_ids",
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_event_source_ids_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("source_name", "external_id", name=op.f("pk_event_source_ids")),
    )
    op.create_index(
        op.f("ix_event_source_ids_event_id"), "event_source_ids", ["event_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_event_source_ids_event_id"), table_name="event_source_ids")
    op.drop_table("event_source_ids")
    op.drop_table("broadcasts")
    op.drop_table("point_deductions")
    op.drop_table("feed_tables")
    op.drop_index(op.f("ix_events_start_at"), table_name="events")
    op.drop_index(op.f("ix_events_season_id_start_at"), table_name="events")
    op.drop_index(op.f("ix_events_participant_ids"), table_name="events", postgresql_using="gin")
    op.drop_index(
        "ix_events_in_play",
        table_name="events",
        postgresql_where=sa.text("status IN ('live', 'halftime')"),
    )
    op.drop_index(op.f("ix_events_identity_key"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_team_aliases_team_id"), table_name="team_aliases")
    op.drop_index(
        "ix_team_aliases_key_trigram",
        table_name="team_aliases",
        postgresql_using="gin",
        postgresql_ops={"key": "gin_trgm_ops"},
    )
    op.drop_table("team_aliases")
    op.drop_index(op.f("ix_seasons_competition_id"), table_name="seasons")
    op.drop_table("seasons")
    op.drop_table("rights_rules")
    op.drop_table("teams")
    op.drop_table("source_statuses")
    op.drop_table("competitions")
    op.drop_table("channels")
