"""Creates an empty database and prints its URL. Drops it when stdin closes, which also covers a killed parent."""

import sys
from contextlib import suppress
from uuid import uuid4

from dev.databases import create_database_if_missing, drop_database, get_database_url

if __name__ == "__main__":
    database_url = get_database_url(f"_test_{uuid4().hex[:8]}")
    create_database_if_missing(database_url)
    try:
        print(database_url, flush=True)
        with suppress(KeyboardInterrupt):
            sys.stdin.read()
    finally:
        drop_database(database_url)
