import pytest
from sqlalchemy import create_engine, inspect

from dev.server.clock import AdjustableClock
from dev.server.storage import UnusableDatabaseError, prepare_storage
from tests.support.dev_server import link_card, run_dev_server, sign_in
from tests.support.processor import WEBHOOK_SECRET, CardTraffic


def test_session_card_and_history_survive_a_restart(empty_database_url):
    with run_dev_server(empty_database_url) as client:
        login = client.post("/dev/cardholders").json()
        headers = sign_in(client, login)
        traffic = CardTraffic(client, AdjustableClock(), login["card"]["processorCardId"])
        client.post("/dev/processor/authorizations", json=traffic.build_message(1234))

    with run_dev_server(empty_database_url) as client:
        link_card(client, headers, login["card"])
        [transaction] = client.get("/transactions", headers=headers).json()["items"]

    assert transaction["amountCents"] == 1234


def test_webhook_secret_setting_is_honoured(empty_database_url):
    with run_dev_server(empty_database_url, processor_webhook_secret=WEBHOOK_SECRET) as client:
        decision = CardTraffic(client, AdjustableClock(), "card_1").authorize_purchase()

    assert decision["approved"]


def test_databases_in_one_directory_share_no_state(tmp_path):
    first = prepare_storage(f"sqlite:///{tmp_path / 'first.db'}")
    second = prepare_storage(f"sqlite:///{tmp_path / 'second.db'}")

    assert first != second
    assert first.parent == second.parent == tmp_path


def test_foreign_database_is_refused_and_left_unchanged(empty_database_url):
    engine = create_engine(empty_database_url)
    with engine.begin() as connection:
        connection.exec_driver_sql("CREATE TABLE customers (id INTEGER)")

    with pytest.raises(UnusableDatabaseError, match="did not create"):
        prepare_storage(empty_database_url)

    assert inspect(engine).get_table_names() == ["customers"]
    engine.dispose()


def test_in_memory_database_is_refused():
    with pytest.raises(UnusableDatabaseError, match="must name a SQLite file"):
        prepare_storage("sqlite://")
