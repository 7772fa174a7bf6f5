from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from alder.core.migrations import migrate_database
from alder.core.models import Base


def test_migrated_schema_matches_the_models(server):
    with server.database.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_migrating_again_keeps_the_data(server, cardholder):
    migrate_database(server.context.settings.database_url)

    assert cardholder.api.get("/cards").json()["items"][0]["id"] == cardholder.card_id
