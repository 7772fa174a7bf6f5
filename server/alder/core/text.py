import unicodedata


def normalize_search_text(text: str) -> str:
    """Fold case, accents, apostrophes and white space, so that `cafe` equals ` CAFÉ`."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("’", "'"))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(letters.split())
