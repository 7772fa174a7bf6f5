"""The one table from merchant category codes (ISO 18245) to categories."""

from alder.rules.types import Category

# Whole blocks of the standard, so that a newly assigned code lands in its block's category.
_CODE_BLOCKS: list[tuple[int, int, Category]] = [
    (700, 2999, "services"),  # Agricultural and contracted services
    (3000, 3999, "travel"),  # Named airlines, car rental agencies and hotels
    (4000, 4799, "transport"),
    (4800, 4999, "utilities"),
    (5000, 5999, "shopping"),
    (5400, 5499, "grocery"),
    (5500, 5599, "transport"),  # Vehicle dealers and parts
    (6300, 6399, "services"),  # Insurance
    (7000, 7099, "travel"),  # Lodging and campgrounds
    (7200, 7499, "services"),
    (7500, 7599, "transport"),  # Parking, repair and towing
    (7600, 7699, "services"),
    (7800, 7999, "entertainment"),
    (8000, 8099, "health"),
    (8100, 8999, "services"),
]

# Codes that differ from their block.
_CODES_BY_CATEGORY: dict[Category, list[int]] = {
    "gas": [5172, 5541, 5542, 5552, 7511],
    "grocery": [5300],
    "restaurants": [5811, 5812, 5813, 5814],
    "entertainment": [4899, 5735, 5815, 5816],
    "travel": [4411, 4511, 4582, 4722, 4723, 5962, 7512, 7519],
    "departmentStores": [5310, 5311, 5331, 5399],
    "atm": [6010, 6011],
    "gambling": [7800, 7801, 7802, 7995, 9406, 9754],
    "health": [4119, 5047, 5122, 5912, 5975, 5976, 7298],
    "utilities": [5983],
    "shopping": [4812],
    "services": [4214, 4215, 4225, 5697, 5960, 6513, 9402],
    "other": [4829],
}

_CATEGORY_BY_CODE = {
    code: category for first, last, category in _CODE_BLOCKS for code in range(first, last + 1)
} | {code: category for category, codes in _CODES_BY_CATEGORY.items() for code in codes}


def get_category(mcc: int) -> Category:
    return _CATEGORY_BY_CODE.get(mcc, "other")
