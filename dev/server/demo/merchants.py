"""Invented merchants. Their phone numbers and websites are in the ranges reserved for fiction."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from alder.rules.categories import get_category
from alder.rules.types import Category

_AREA_CODES = {"WA": "360", "CA": "415", "FL": "305"}
_DEFAULT_AREA_CODE = "503"


@dataclass(frozen=True, slots=True)
class LogoDesign:
    mark: str
    background: str
    foreground: str


@dataclass(frozen=True, slots=True)
class DemoMerchant:
    details: dict[str, Any]
    """The `merchant` field of a processor message."""
    channel: str
    logo: LogoDesign | None

    @property
    def category(self) -> Category:
        return get_category(int(self.details["mcc"]))


def _parse_merchant(index: int, row: dict[str, str]) -> DemoMerchant:
    details: dict[str, Any] = {"id": f"demo_{row['key']}", "name": row["descriptor"]}
    details |= {name: row[name] for name in ("mcc", "city", "region", "country") if row[name]}
    if row["address"]:
        details |= {"address": row["address"], "lat": float(row["lat"]), "lng": float(row["lng"])}
    if row["address"] or row["channel"] == "online":
        details["website"] = f"https://{row['key']}.example.com"
        if row["country"] == "US":
            area_code = _AREA_CODES.get(row["region"], _DEFAULT_AREA_CODE)
            details["phone"] = f"+1{area_code}55501{index:02d}"
    logo = LogoDesign(row["logo_mark"], row["logo_background"], row["logo_foreground"])
    return DemoMerchant(details, row["channel"], logo if logo.mark else None)


def _load_merchants() -> dict[str, DemoMerchant]:
    lines = Path(__file__).with_suffix(".csv").read_text(encoding="utf-8").splitlines()
    rows = csv.DictReader(lines)
    return {row["key"]: _parse_merchant(index, row) for index, row in enumerate(rows, start=10)}


MERCHANTS = _load_merchants()
