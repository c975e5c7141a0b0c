"""Streams the top-level elements of a plain or gzipped XMLTV file."""

import gzip
import zlib
from collections.abc import Iterator
from typing import IO, cast
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse

from naklen.core.errors import InvalidInputError, TooLargeError

MAX_XML_BYTES = 128 * 1024 * 1024
MAX_ELEMENT_COUNT = 600_000
MAX_CHILD_COUNT = 1000
CHUNK_BYTES = 1024 * 1024
GZIP_SIGNATURE = b"\x1f\x8b"


def read_elements(file: IO[bytes]) -> Iterator[Element]:
    """Yield each `<channel>` and `<programme>`; it is discarded when the next is requested."""
    try:
        yield from parse_elements(open_xml(file))
    except DefusedXmlException as error:
        raise InvalidInputError("The XMLTV file declares an XML entity; remove it") from error
    except (ParseError, LookupError, ValueError) as error:
        raise InvalidInputError(f"The file is not well-formed XML: {error}") from error
    except (gzip.BadGzipFile, zlib.error, EOFError) as error:
        raise InvalidInputError(f"The gzip file is damaged: {error}") from error


def open_xml(file: IO[bytes]) -> IO[bytes]:
    """Return the XML stream, after measuring it: decompression is far cheaper than parsing."""
    is_gzip = file.read(len(GZIP_SIGNATURE)) == GZIP_SIGNATURE
    file.seek(0)
    stream = cast(IO[bytes], gzip.GzipFile(fileobj=file, mode="rb")) if is_gzip else file
    while stream.read(CHUNK_BYTES):
        if stream.tell() > MAX_XML_BYTES:
            raise TooLargeError(f"The XMLTV file exceeds {MAX_XML_BYTES} bytes uncompressed")
    stream.seek(0)
    return stream


def parse_elements(stream: IO[bytes]) -> Iterator[Element]:
    events = iterparse(stream, events=("start", "end"))
    _, root = next(events)
    if root.tag != "tv":
        raise InvalidInputError(f"The root element is <{root.tag[:40]}>; XMLTV requires <tv>")
    depth = element_count = child_count = 0
    for event, element in events:
        depth += 1 if event == "start" else -1
        child_count += event == "start"
        if child_count > MAX_CHILD_COUNT:
            raise TooLargeError(f"An XMLTV element has more than {MAX_CHILD_COUNT} children")
        if event == "end" and depth == 0:
            element_count, child_count = element_count + 1, 0
            if element_count > MAX_ELEMENT_COUNT:
                raise TooLargeError(f"The XMLTV file exceeds {MAX_ELEMENT_COUNT} programmes")
            yield element
            root.clear()
