from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    """Start each function on its own thread at the same instant. Returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
