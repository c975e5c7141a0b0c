"""The demo's YAML files under `data/`."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def read_data_file(path: str | Path) -> dict[str, Any]:
    return dict(yaml.load((DATA_DIRECTORY / path).read_bytes(), yaml.CSafeLoader))
