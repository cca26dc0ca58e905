"""The development server: `python -m dev`. It accepts test logins, so it listens on loopback unless API_HOST is set."""

from gevent import monkey

# Must precede the imports of psycopg and ssl.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
