"""Creates an empty database and prints its URL. Drops it when stdin closes, which also covers a killed parent."""

import sys
from contextlib import suppress

from dev.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url, suppress(KeyboardInterrupt):
        print(database_url, flush=True)
        sys.stdin.read()
