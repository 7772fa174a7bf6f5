from tests.support.processor import generate_message_id


def list_inbox(device):
    return device.api.get("/alerts").raise_for_status().json()["items"]


def get_summary(device):
    return device.api.get("/alerts/summary").raise_for_status().json()


def flag_card(cardholder, **fields):
    """Send a risk flag and return the id of its alert."""
    cardholder.traffic.send_event("risk.flagged", **fields)
    return list_inbox(cardholder)[0]["id"]


def flag_purchase(cardholder, amount_cents=41290):
    transaction_id = generate_message_id("txn")
    cardholder.traffic.authorize_purchase(amount_cents, transactionId=transaction_id)
    return flag_card(cardholder, transactionId=transaction_id)


def add_wallet(cardholder):
    cardholder.traffic.send_event(
        "wallet.updated", tokenId="tok_1", wallet="apple", status="active"
    )


def post_answer(device, alert_id, response):
    return device.api.post(f"/alerts/{alert_id}/response", json={"response": response})


def put_push_token(device, token="token-1", service="fcm"):
    return device.api.put("/me/push-token", json={"token": token, "service": service})
