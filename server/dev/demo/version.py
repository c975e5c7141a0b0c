"""Names the demo's source after its code and data, so that an outdated database is recognized."""

from hashlib import blake2b
from pathlib import Path

from naklen.catalog import files

SOURCE_PREFIX = "demo"


def compute_source_name() -> str:
    directory = Path(__file__).parent
    paths = sorted([*directory.rglob("*.py"), *directory.rglob("*.yaml")])
    # The catalog's order decides which competition gets a contested day or channel.
    paths.append(files.DATA_DIRECTORY / "competitions.yaml")
    digest = blake2b(b"".join(path.read_bytes() for path in paths), digest_size=4)
    return f"{SOURCE_PREFIX}-{digest.hexdigest()}"


SOURCE_NAME = compute_source_name()
