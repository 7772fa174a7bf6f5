from concurrent.futures import ThreadPoolExecutor
from functools import partial

from alder.handlers.card_history import EVENTS_PER_COMMIT, import_card_history
from tests.support.card_requests import (
    create_limit,
    list_items,
    list_statuses_and_amounts,
    set_frozen,
)
from tests.support.processor import COFFEE_SHOP


def import_history(server, cardholder, events):
    server.processor.cards[cardholder.processor_card_id].events.extend(events)
    import_card_history(server.context, card_id=cardholder.card_id)


def build_authorization(cardholder, amount_cents, decline_reason=None, **fields):
    decision = {"approved": decline_reason is None, "declineReason": decline_reason}
    return cardholder.traffic.build_message(
        amount_cents, type="authorization", **decision, **fields
    )


def test_past_decisions_are_kept_and_never_judged_again(server, cardholder):
    set_frozen(cardholder)
    events = [build_authorization(cardholder, 100), build_authorization(cardholder, 200, "funds")]

    import_history(server, cardholder, events)

    assert list_statuses_and_amounts(cardholder) == [("declined", 200), ("pending", 100)]


def test_import_raises_no_alert(server):
    cardholder = server.create_cardholder(alerts_every_purchase=True)
    create_limit(cardholder, 100)
    events = [
        build_authorization(cardholder, 5000),
        build_authorization(cardholder, 5000, "other"),
        cardholder.traffic.build_message(type="risk.flagged"),
    ]

    import_history(server, cardholder, events)

    assert list_items(cardholder, "/alerts") == []


def test_message_that_arrived_live_is_not_imported_again(server, cardholder):
    ids = {"id": "msg_1", "transactionId": "txn_1"}
    cardholder.traffic.authorize_purchase(2000, **ids)

    import_history(server, cardholder, [build_authorization(cardholder, 2000, **ids)])

    assert list_statuses_and_amounts(cardholder) == [("pending", 2000)]


def test_malformed_item_does_not_hold_back_the_rest(server, cardholder):
    events = [{"type": "transaction.cleared"}, build_authorization(cardholder, 2000)]

    import_history(server, cardholder, events)

    assert list_statuses_and_amounts(cardholder) == [("pending", 2000)]


def test_history_longer_than_one_commit_is_imported_whole(server, cardholder):
    count = EVENTS_PER_COMMIT + 1
    events = [
        cardholder.traffic.build_message(100, type="transaction.cleared") for _ in range(count)
    ]

    import_history(server, cardholder, events)

    insights = cardholder.api.get("/insights", params={"groupBy": "category"}).json()
    assert insights["totalCents"] == 100 * count


def test_parallel_imports_with_shared_merchants_do_not_deadlock(server):
    merchants = [COFFEE_SHOP | {"id": f"mer_{index}"} for index in range(EVENTS_PER_COMMIT)]
    cardholders = [server.create_cardholder(), server.create_cardholder()]
    histories = [
        [build_authorization(cardholder, 100, merchant=merchant) for merchant in order]
        for cardholder, order in zip(cardholders, [merchants, merchants[::-1]], strict=True)
    ]

    with ThreadPoolExecutor(2) as pool:
        list(pool.map(partial(import_history, server), cardholders, histories))

    for cardholder in cardholders:
        assert len(list_items(cardholder, "/transactions")) == len(merchants)
