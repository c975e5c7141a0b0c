"""A file-system stand-in for the S3-compatible storage."""

from pathlib import Path


class FileSystemStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def put_object(self, key: str, content: bytes) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def get_object(self, key: str) -> bytes | None:
        path = self._directory / key
        return path.read_bytes() if path.is_file() else None
