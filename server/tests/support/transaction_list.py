def list_pages(cardholder, **params):
    """Follow `nextCursor` through `GET /transactions` and return every page."""
    pages = []
    while not pages or pages[-1]["nextCursor"]:
        cursor = {"cursor": pages[-1]["nextCursor"]} if pages else {}
        response = cardholder.api.get("/transactions", params=params | cursor)
        pages.append(response.raise_for_status().json())
    return pages


def list_transactions(cardholder, **params):
    return [item for page in list_pages(cardholder, **params) for item in page["items"]]


def list_ids(cardholder, **params):
    return [item["id"] for item in list_transactions(cardholder, **params)]
