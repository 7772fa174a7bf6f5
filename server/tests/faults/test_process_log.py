import json

from tests.support.alerts import flag_card, put_push_token
from tests.support.waiting import wait_until

DEVICE_TOKEN = "ab" * 32


def stop_and_read_log(process):
    process.send_sigterm()
    process.wait_for_exit()
    return [json.loads(line) for line in process.output.lines]


def test_log_is_json_without_queries_or_tokens(deployment, cardholder):
    put_push_token(cardholder, DEVICE_TOKEN, "apns")
    process = deployment.start_server()
    cardholder = process.connect_cardholder(cardholder)
    response = cardholder.api.get("/transactions", params={"search": "pharmacy"})
    with process.open_live_socket(cardholder, "/live?search=pharmacy"):
        flag_card(cardholder)
    wait_until(lambda: deployment.apns_server.requests)

    entries = stop_and_read_log(process)

    [entry] = [entry for entry in entries if entry.get("path") == "/transactions"]
    assert (entry["request_id"], entry["status"]) == (response.headers["x-request-id"], 200)
    secrets = ("pharmacy", DEVICE_TOKEN, cardholder.token)
    assert [secret for secret in secrets if secret in json.dumps(entries)] == []


def test_traceback_is_logged_with_the_request_id(deployment, server, cardholder):
    process = deployment.start_server()
    with server.database.engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE alerts RENAME TO missing_alerts")

    response = process.connect_cardholder(cardholder).api.get("/alerts")

    [entry] = [entry for entry in stop_and_read_log(process) if "exception" in entry]
    assert response.status_code == 500
    assert entry["request_id"] == response.headers["x-request-id"]
