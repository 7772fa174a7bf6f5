"""Short forms of the API calls that set a card's rules and read their effects."""

from tests.support.card_settings import post_limit, post_notice, put_controls


def set_frozen(cardholder, is_frozen=True):
    path = f"/cards/{cardholder.card_id}/freeze"
    cardholder.api.patch(path, json={"frozen": is_frozen}).raise_for_status()


def change_controls(cardholder, **fields):
    put_controls(cardholder, cardholder.card_id, **fields).raise_for_status()


def create_limit(cardholder, amount_cents, period="monthly", **fields):
    response = post_limit(cardholder, amountCents=amount_cents, period=period, **fields)
    return response.raise_for_status().json()


def create_travel_notice(cardholder, destinations, start_date, end_date):
    fields = {"destinations": destinations, "startDate": start_date, "endDate": end_date}
    return post_notice(cardholder, **fields).raise_for_status().json()


def block_merchant(cardholder, merchant_id):
    path = f"/cards/{cardholder.card_id}/merchant-blocks/{merchant_id}"
    cardholder.api.put(path).raise_for_status()


def list_items(cardholder, path):
    response = cardholder.api.get(path, params={"cardId": cardholder.card_id})
    return response.raise_for_status().json()["items"]


def list_statuses_and_amounts(cardholder):
    transactions = list_items(cardholder, "/transactions")
    return sorted((item["status"], item["amountCents"]) for item in transactions)


def list_alerts(cardholder, alert_type):
    return [alert for alert in list_items(cardholder, "/alerts") if alert["type"] == alert_type]


def get_used_cents(cardholder):
    [limit] = list_items(cardholder, "/limits")
    return limit["usedCents"]
