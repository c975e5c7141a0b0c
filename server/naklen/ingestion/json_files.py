"""Reads a JSON file that an operator names or a pull downloads."""

import json
from typing import IO, Any

from naklen.core.errors import InvalidInputError, TooLargeError

MAX_FILE_BYTES = 64 * 1024 * 1024


def read_json(file: IO[bytes]) -> Any:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError.from_limit("The file", MAX_FILE_BYTES)
    try:
        return json.loads(content)
    except UnicodeDecodeError as error:
        raise InvalidInputError(f"The file is not encoded in UTF-8: {error}") from error
    except (ValueError, RecursionError) as error:
        raise InvalidInputError(f"The file is not valid JSON: {error}") from error
