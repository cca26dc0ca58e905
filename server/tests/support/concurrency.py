from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier


def run_concurrently(*functions):
    """Start each function on its own thread at the same instant. Returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def post_concurrently(app, path, bodies, headers):
    return run_concurrently(*(partial(app.test_client().post, path, json=body, headers=headers) for body in bodies))
