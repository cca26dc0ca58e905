"""Production settings, which gunicorn reads from its working directory. WEB_CONCURRENCY sets the worker count."""

import gc

import gevent

# A garbage collection blocks every socket of the worker. The timers and frames of one broadcast burst exceed Python's
# threshold of 700 without being garbage, which costs 9% of a core at 6,000 sockets.
GARBAGE_COLLECTION_THRESHOLD = 30_000

wsgi_app = "layon.wsgi:app"
worker_class = "gevent"
# Each socket holds one connection. The limit on open files must be higher.
worker_connections = 10_000
# Imported before gevent patches the worker, psycopg would block the process on each query.
preload_app = False
# Longer than the 60 s for which a proxy reuses an idle connection.
keepalive = 75
# A worker with an open socket always waits this long before it exits.
graceful_timeout = 10
# Its default path is in the home directory, which every instance shares.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Each heartbeat starts a greenlet, and this debugging aid would record a stack trace for each.
    gevent.config.track_greenlet_tree = False
    # Excludes the imported modules from later collections.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
