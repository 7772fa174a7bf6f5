import unicodedata


def normalize_search_text(text: str) -> str:
    """Fold case, accents, apostrophes and white space, so that `cafe` equals ` CAFÉ`."""
    letters = unicodedata.normalize("NFKD", text.casefold().replace("’", "'"))
    if not letters.isascii():
        letters = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return " ".join(letters.split())
