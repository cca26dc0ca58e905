"""Forces each order of two transactions. Threads that start together reach some of them only rarely."""

from concurrent.futures import ThreadPoolExecutor, wait
from dataclasses import dataclass
from itertools import count

from tests.support.database import intercept_statements

# A function that runs for longer is assumed to wait for a lock of the suspended one.
LOCK_TIMEOUT_S = 0.5


@dataclass(frozen=True)
class Interleaving:
    results: list
    # No greater statement_index gives another order.
    is_last: bool


def run_interleaved(first_function, second_function, statement_index):
    """Suspend first_function before its SQL statement statement_index, until second_function ends or blocks."""
    statement_indexes = count()
    second_future, is_last = None, True

    def start_second_function(_statement):
        nonlocal second_future, is_last
        if next(statement_indexes) == statement_index:
            second_future = executor.submit(second_function)
            wait([second_future], LOCK_TIMEOUT_S)
            is_last = not second_future.done()

    with intercept_statements(start_second_function), ThreadPoolExecutor(1) as executor:
        first_result = first_function()
    second_result = second_future.result() if second_future else second_function()
    return Interleaving([first_result, second_result], is_last)
