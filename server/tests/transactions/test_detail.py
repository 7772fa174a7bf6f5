from alder.users.models import User
from tests.support.card_requests import set_frozen


def get_detail(cardholder, transaction_id, **params):
    response = cardholder.api.get(f"/transactions/{transaction_id}", params=params)
    return response.raise_for_status().json()


def test_detail_has_the_descriptor_and_the_merchants_contact_details(cardholder):
    detail = get_detail(cardholder, cardholder.traffic.post_purchase())

    assert detail["descriptor"] == "SQ *BASALT COFFEE 0042"
    assert detail["merchant"] == {
        "id": "mer_coffee",
        "name": "Basalt Coffee",
        "logoUrl": None,
        "phone": "+15035550142",
        "website": "https://example.com",
        "address": "12 Example St",
        "lat": 45.52,
        "lng": -122.68,
    }


def test_foreign_purchase_has_its_original_amount(cardholder):
    transaction_id = cardholder.traffic.post_purchase(
        1350, originalAmountMinorUnits=1250, originalCurrency="EUR"
    )

    detail = get_detail(cardholder, transaction_id)

    assert (detail["originalAmountMinorUnits"], detail["originalCurrency"]) == (1250, "EUR")


def test_declined_increment_has_its_violations_and_total(cardholder):
    cardholder.traffic.authorize_purchase(10_000, transactionId="txn_1")
    set_frozen(cardholder)
    cardholder.traffic.authorize_purchase(5000, transactionId="txn_1")

    detail = get_detail(cardholder, "txn_1")

    assert detail["status"] == "pending"
    assert detail["violations"] == [{"rule": "frozen"}]
    assert detail["declinedTotalCents"] == 15_000


def test_card_id_selects_among_transactions_with_the_same_id(server, cardholder):
    with server.database.read() as session:
        user = session.get(User, cardholder.user_id)
    second_card, second_traffic = server.create_card(user)
    cardholder.traffic.post_purchase(100, transactionId="txn_1")
    second_traffic.post_purchase(200, transactionId="txn_1")

    assert get_detail(cardholder, "txn_1", cardId=cardholder.card_id)["amountCents"] == 100
    assert get_detail(cardholder, "txn_1", cardId=second_card.id)["amountCents"] == 200


def test_transaction_id_may_contain_a_slash(cardholder):
    cardholder.traffic.post_purchase(transactionId="2026/17")

    assert get_detail(cardholder, "2026%2F17")["id"] == "2026/17"


def test_other_users_transaction_is_not_found(server, cardholder):
    transaction_id = server.create_cardholder().traffic.post_purchase()

    assert cardholder.api.get(f"/transactions/{transaction_id}").status_code == 404
