"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("epoch", sa.Text(), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_change_number", sa.BigInteger(), nullable=False),
        sa.Column("last_patient_number", sa.Integer(), nullable=False),
        sa.Column("patient_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "facilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_facilities_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_facilities")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_facilities_org_id_id")),
    )
    op.create_index(
        op.f("ix_facilities_org_id_change_number_id"),
        "facilities",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_invites_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_org_id_email"), "invites", ["org_id", "email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("visibility_version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_users_org_id_id")),
    )
    op.create_index(
        op.f("ix_users_org_id_change_number_id"),
        "users",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "activity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_activity_entries_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_activity_entries_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entries")),
    )
    op.create_index(
        op.f("ix_activity_entries_org_id_action_at_id"),
        "activity_entries",
        ["org_id", "action", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entries_org_id_at_id"),
        "activity_entries",
        ["org_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entries_org_id_user_id_at_id"),
        "activity_entries",
        ["org_id", "user_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_auth_sessions_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_auth_sessions_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("written_row_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "requested_by"],
            ["users.org_id", "users.id"],
            name=op.f("fk_exports_org_id_requested_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_exports_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_exports_org_id_id")),
    )
    op.create_table(
        "facility_receivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "facility_id"],
            ["facilities.org_id", "facilities.id"],
            name=op.f("fk_facility_receivers_org_id_facility_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_facility_receivers_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_facility_receivers_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_facility_receivers")),
        sa.UniqueConstraint(
            "facility_id", "user_id", name=op.f("uq_facility_receivers_facility_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_facility_receivers_user_id"), "facility_receivers", ["user_id"], unique=False
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_password_reset_codes_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_password_reset_codes_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_codes")),
    )
    op.create_index(
        op.f("ix_password_reset_codes_user_id"), "password_reset_codes", ["user_id"], unique=False
    )
    op.create_table(
        "patients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("short_code", sa.Text(), nullable=False),
        sa.Column("given_name", sa.Text(), nullable=False),
        sa.Column("family_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("dob_approximate", sa.Boolean(), nullable=False),
        sa.Column("estimated_age_years", sa.Integer(), nullable=True),
        sa.Column("age_estimated_on", sa.Date(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("household_head", sa.Text(), nullable=True),
        sa.Column("consent", sa.Boolean(), nullable=False),
        sa.Column("assigned_chw_id", sa.Uuid(), nullable=False),
        sa.Column("former_chw_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "assigned_chw_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_patients_org_id_assigned_chw_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["users.org_id", "users.id"],
            name=op.f("fk_patients_org_id_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_patients_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patients")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_patients_org_id_id")),
        sa.UniqueConstraint("org_id", "short_code", name=op.f("uq_patients_org_id_short_code")),
    )
    op.create_index(
        op.f("ix_patients_assigned_chw_id_change_number_id"),
        "patients",
        ["assigned_chw_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        "ix_patients_inactive",
        "patients",
        ["org_id", "id"],
        unique=False,
        postgresql_where="NOT active",
    )
    op.create_index(
        op.f("ix_patients_org_id_change_number_id"),
        "patients",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patients_org_id_created_at_id"),
        "patients",
        ["org_id", "created_at", "id"],
        unique=False,
        postgresql_include=["created_by"],
    )
    op.create_index(
        op.f("ix_patients_org_id_search_text_id"),
        "patients",
        ["org_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        "ix_patients_search_text_trigrams",
        "patients",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "push_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_push_receipts_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_push_receipts_org_id")
        ),
        sa.PrimaryKeyConstraint("id", "user_id", name=op.f("pk_push_receipts")),
    )
    op.create_table(
        "removals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_removals_org_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_removals_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_removals")),
    )
    op.create_index(
        op.f("ix_removals_org_id_user_id_change_number_id"),
        "removals",
        ["org_id", "user_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("former_owner_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("deleted_by", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("short_code", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "owner_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_tombstones_org_id_owner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_tombstones_org_id")
        ),
        sa.PrimaryKeyConstraint("id", "entity_type", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "export_chunks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "export_id"],
            ["exports.org_id", "exports.id"],
            name=op.f("fk_export_chunks_org_id_export_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_export_chunks_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_chunks")),
        sa.UniqueConstraint(
            "export_id", "sequence_number", name=op.f("uq_export_chunks_export_id_sequence_number")
        ),
    )
    op.create_table(
        "screenings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("assigned_chw_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Text(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bmi", sa.Double(), nullable=True),
        sa.Column("red_flags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("urgency", sa.Text(), nullable=True),
        sa.Column("entered_in_error", sa.Boolean(), nullable=False),
        sa.Column("performed_by", sa.Uuid(), nullable=False),
        sa.Column("performed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "assigned_chw_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_screenings_org_id_assigned_chw_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_screenings_org_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "performed_by"],
            ["users.org_id", "users.id"],
            name=op.f("fk_screenings_org_id_performed_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_screenings_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_screenings")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_screenings_org_id_id")),
    )
    op.create_index(
        op.f("ix_screenings_assigned_chw_id_change_number_id"),
        "screenings",
        ["assigned_chw_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        "ix_screenings_flagged",
        "screenings",
        ["org_id", "performed_at", "id"],
        unique=False,
        postgresql_include=["patient_id", "urgency"],
        postgresql_where="urgency IS NOT NULL AND NOT entered_in_error",
    )
    op.create_index(
        op.f("ix_screenings_org_id_change_number_id"),
        "screenings",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_screenings_org_id_performed_at_id"),
        "screenings",
        ["org_id", "performed_at", "id"],
        unique=False,
        postgresql_include=["performed_by", "entered_in_error"],
    )
    op.create_index(op.f("ix_screenings_patient_id"), "screenings", ["patient_id"], unique=False)
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("assigned_chw_id", sa.Uuid(), nullable=False),
        sa.Column("screening_id", sa.Uuid(), nullable=True),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("urgency", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "assigned_chw_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_referrals_org_id_assigned_chw_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["users.org_id", "users.id"],
            name=op.f("fk_referrals_org_id_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "facility_id"],
            ["facilities.org_id", "facilities.id"],
            name=op.f("fk_referrals_org_id_facility_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_referrals_org_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "screening_id"],
            ["screenings.org_id", "screenings.id"],
            name=op.f("fk_referrals_org_id_screening_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_referrals_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_referrals_org_id_id")),
    )
    op.create_index(
        op.f("ix_referrals_assigned_chw_id_change_number_id"),
        "referrals",
        ["assigned_chw_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_referrals_facility_id_change_number_id"),
        "referrals",
        ["facility_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        "ix_referrals_open",
        "referrals",
        ["org_id", "created_at", "id"],
        unique=False,
        postgresql_include=["urgency"],
        postgresql_where="status IN ('open', 'received')",
    )
    op.create_index(
        op.f("ix_referrals_org_id_change_number_id"),
        "referrals",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_referrals_org_id_created_at_id"),
        "referrals",
        ["org_id", "created_at", "id"],
        unique=False,
        postgresql_include=["created_by", "status", "patient_id", "urgency"],
    )
    op.create_index(op.f("ix_referrals_patient_id"), "referrals", ["patient_id"], unique=False)
    op.create_index(
        op.f("ix_referrals_screening_id"),
        "referrals",
        ["screening_id"],
        unique=False,
        postgresql_include=["status", "urgency"],
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("former_assignee_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_chw_id", sa.Uuid(), nullable=True),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "assigned_chw_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_tasks_org_id_assigned_chw_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "assignee_id"],
            ["users.org_id", "users.id"],
            name=op.f("fk_tasks_org_id_assignee_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "patient_id"],
            ["patients.org_id", "patients.id"],
            name=op.f("fk_tasks_org_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "referral_id"],
            ["referrals.org_id", "referrals.id"],
            name=op.f("fk_tasks_org_id_referral_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_tasks_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assigned_chw_id_change_number_id"),
        "tasks",
        ["assigned_chw_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_change_number_id"),
        "tasks",
        ["assignee_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_change_number_id"),
        "tasks",
        ["org_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_due_date_id"),
        "tasks",
        ["org_id", "due_date", "id"],
        unique=False,
        postgresql_include=["assignee_id", "status"],
    )
    op.create_index(op.f("ix_tasks_patient_id"), "tasks", ["patient_id"], unique=False)
    op.create_index(op.f("ix_tasks_referral_id"), "tasks", ["referral_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_tasks_referral_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_patient_id"), table_name="tasks")
    op.drop_index(
        op.f("ix_tasks_org_id_due_date_id"),
        table_name="tasks",
        postgresql_include=["assignee_id", "status"],
    )
    op.drop_index(op.f("ix_tasks_org_id_change_number_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id_change_number_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assigned_chw_id_change_number_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(
        op.f("ix_referrals_screening_id"),
        table_name="referrals",
        postgresql_include=["status", "urgency"],
    )
    op.drop_index(op.f("ix_referrals_patient_id"), table_name="referrals")
    op.drop_index(
        op.f("ix_referrals_org_id_created_at_id"),
        table_name="referrals",
        postgresql_include=["created_by", "status", "patient_id", "urgency"],
    )
    op.drop_index(op.f("ix_referrals_org_id_change_number_id"), table_name="referrals")
    op.drop_index(
        "ix_referrals_open",
        table_name="referrals",
        postgresql_include=["urgency"],
        postgresql_where="status IN ('open', 'received')",
    )
    op.drop_index(op.f("ix_referrals_facility_id_change_number_id"), table_name="referrals")
    op.drop_index(op.f("ix_referrals_assigned_chw_id_change_number_id"), table_name="referrals")
    op.drop_table("referrals")
    op.drop_index(op.f("ix_screenings_patient_id"), table_name="screenings")
    op.drop_index(
        op.f("ix_screenings_org_id_performed_at_id"),
        table_name="screenings",
        postgresql_include=["performed_by", "entered_in_error"],
    )
    op.drop_index(op.f("ix_screenings_org_id_change_number_id"), table_name="screenings")
    op.drop_index(
        "ix_screenings_flagged",
        table_name="screenings",
        postgresql_include=["patient_id", "urgency"],
        postgresql_where="urgency IS NOT NULL AND NOT entered_in_error",
    )
    op.drop_index(op.f("ix_screenings_assigned_chw_id_change_number_id"), table_name="screenings")
    op.drop_table("screenings")
    op.drop_table("export_chunks")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_removals_org_id_user_id_change_number_id"), table_name="removals")
    op.drop_table("removals")
    op.drop_table("push_receipts")
    op.drop_index(
        "ix_patients_search_text_trigrams",
        table_name="patients",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_patients_org_id_search_text_id"), table_name="patients")
    op.drop_index(
        op.f("ix_patients_org_id_created_at_id"),
        table_name="patients",
        postgresql_include=["created_by"],
    )
    op.drop_index(op.f("ix_patients_org_id_change_number_id"), table_name="patients")
    op.drop_index("ix_patients_inactive", table_name="patients", postgresql_where="NOT active")
    op.drop_index(op.f("ix_patients_assigned_chw_id_change_number_id"), table_name="patients")
    op.drop_table("patients")
    op.drop_index(op.f("ix_password_reset_codes_user_id"), table_name="password_reset_codes")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_facility_receivers_user_id"), table_name="facility_receivers")
    op.drop_table("facility_receivers")
    op.drop_table("exports")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_activity_entries_org_id_user_id_at_id"), table_name="activity_entries")
    op.drop_index(op.f("ix_activity_entries_org_id_at_id"), table_name="activity_entries")
    op.drop_index(op.f("ix_activity_entries_org_id_action_at_id"), table_name="activity_entries")
    op.drop_table("activity_entries")
    op.drop_index(op.f("ix_users_org_id_change_number_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_invites_org_id_email"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_facilities_org_id_change_number_id"), table_name="facilities")
    op.drop_table("facilities")
    op.drop_table("organizations")
