import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from tests.support.card_requests import create_limit, get_used_cents, set_frozen
from tests.support.waiting import wait_until

PURCHASE_COUNT = 200


def count_parallel_outcomes(cardholders):
    """Send $10 purchases all at once, spread over `cardholders`. An HTTP error raises."""
    barrier = threading.Barrier(PURCHASE_COUNT)

    def authorize_purchase(index):
        barrier.wait()
        return cardholders[index % len(cardholders)].traffic.authorize_purchase(1000)

    with ThreadPoolExecutor(PURCHASE_COUNT) as pool:
        decisions = pool.map(authorize_purchase, range(PURCHASE_COUNT))
        return Counter(decision["declineReason"] or "approved" for decision in decisions)


def test_200_parallel_purchases_approve_exactly_the_limit(deployment, cardholder):
    create_limit(cardholder, 10000)
    process = deployment.start_server()

    outcomes = count_parallel_outcomes([process.connect_cardholder(cardholder)])

    assert outcomes == {"approved": 10, "limit": 190}
    assert get_used_cents(cardholder) == 10000


def test_two_processes_share_one_limit(deployment, cardholder):
    create_limit(cardholder, 10000)
    processes = deployment.start_servers(2)

    outcomes = count_parallel_outcomes([item.connect_cardholder(cardholder) for item in processes])

    assert outcomes == {"approved": 10, "limit": 190}
    assert get_used_cents(cardholder) == 10000


def test_no_approval_commits_after_another_process_acknowledged_a_freeze(deployment, cardholder):
    create_limit(cardholder, 1_000_000)
    app, processor = (item.connect_cardholder(cardholder) for item in deployment.start_servers(2))
    approvals = []
    is_acknowledged = threading.Event()

    def purchase_until_frozen():
        """Return the decision on the first purchase that started after the acknowledgement."""
        while True:
            is_last = is_acknowledged.is_set()
            decision = processor.traffic.authorize_purchase(100)
            if decision["approved"]:
                approvals.append(decision)
            if is_last:
                return decision["declineReason"]

    with ThreadPoolExecutor() as pool:
        senders = [pool.submit(purchase_until_frozen) for _ in range(4)]
        try:
            wait_until(lambda: len(approvals) >= 20)
            set_frozen(app)
            used_cents_at_freeze = get_used_cents(app)
        finally:
            is_acknowledged.set()

    assert {sender.result() for sender in senders} == {"frozen"}
    assert get_used_cents(app) == used_cents_at_freeze == 100 * len(approvals)
