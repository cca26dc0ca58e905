import time
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from threading import Event, Lock
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


@dataclass
class CommitGroup(Generic[ItemT, ResultT]):
    items: list[ItemT] = field(default_factory=list)
    results_by_index: Mapping[int, ResultT] = field(default_factory=dict)
    completion: Event = field(default_factory=Event)


class GroupCommitter(Generic[ItemT, ResultT]):
    """Passes the items submitted within window_s to one call of commit_items, which the first submitter makes.

    Calls do not overlap: a group stays open until the previous one has committed, so groups grow under load.
    """

    def __init__(self, commit_items: Callable[[Sequence[ItemT]], Mapping[int, ResultT]], window_s: float) -> None:
        self.commit_items = commit_items
        self.window_s = window_s
        self.group_lock = Lock()
        self.commit_lock = Lock()
        self.open_group: CommitGroup[ItemT, ResultT] = CommitGroup()

    def submit_item(self, item: ItemT) -> ResultT | None:
        """Wait for the commit, and return item's result if it has one.

        If commit_items raises, the first submitter gets the exception and the others get None.
        """
        with self.group_lock:
            group = self.open_group
            index = len(group.items)
            group.items.append(item)
        if index == 0:
            self.commit_group(group)
        group.completion.wait()
        return group.results_by_index.get(index)

    def commit_group(self, group: CommitGroup[ItemT, ResultT]) -> None:
        time.sleep(self.window_s)
        with self.commit_lock:
            with self.group_lock:
                self.open_group = CommitGroup()
            try:
                group.results_by_index = self.commit_items(group.items)
            finally:
                group.completion.set()
