"""Make audit_events append-only.

On SQLite, a batch migration that recreates the table drops these triggers: create them again.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

_MESSAGE = "audit_events is append-only"
_SQLITE_OPERATIONS = ("update", "delete")


def upgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for operation in _SQLITE_OPERATIONS:
            op.execute(
                f"CREATE TRIGGER audit_events_reject_{operation} "
                f"BEFORE {operation} ON audit_events "
                f"BEGIN SELECT RAISE(ABORT, '{_MESSAGE}'); END"
            )
        return

    op.execute(
        "CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS "
        f"$$ BEGIN RAISE EXCEPTION '{_MESSAGE}'; END $$"
    )
    op.execute(
        "CREATE TRIGGER audit_events_reject_change "
        "BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events "
        "FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change()"
    )


def downgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for operation in _SQLITE_OPERATIONS:
            op.execute(f"DROP TRIGGER audit_events_reject_{operation}")
        return

    op.execute("DROP FUNCTION reject_audit_change() CASCADE")
