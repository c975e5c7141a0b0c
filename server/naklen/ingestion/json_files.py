"""Reads a JSON file that an operator names or a pull downloads."""

import json
from typing import IO

from naklen.core.database import JsonObject
from naklen.core.errors import InvalidInputError, TooLargeError

MAX_FILE_BYTES = 64 * 1024 * 1024


def read_json(file: IO[bytes]) -> JsonObject:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError.from_limit("The file", MAX_FILE_BYTES)
    if not content.strip():
        raise InvalidInputError("The file is empty")
    try:
        document = json.loads(content)
    except UnicodeDecodeError as error:
        raise InvalidInputError(f"The file is not encoded in UTF-8: {error}") from error
    except (ValueError, RecursionError) as error:
        raise InvalidInputError(f"The file is not valid JSON: {error}") from error
    if not isinstance(document, dict):
        raise InvalidInputError("The file must hold one JSON object, which starts with {")
    return document
