"""The closed vocabularies that the card rules share with the tables and the API."""

from typing import Literal

Category = Literal[
    "gas",
    "grocery",
    "restaurants",
    "entertainment",
    "travel",
    "departmentStores",
    "atm",
    "gambling",
    "transport",
    "health",
    "utilities",
    "shopping",
    "services",
    "other",
]
CardStatus = Literal["active", "frozen", "closed"]
Channel = Literal["inPerson", "online", "atm"]
LocationMode = Literal["anywhere", "region", "nearPhone"]
LimitScopeType = Literal["category", "merchant"]
LimitPeriod = Literal["perTxn", "daily", "monthly"]
DeclineReason = Literal[
    "closed", "frozen", "merchant", "channel", "location", "category", "limit", "other"
]
