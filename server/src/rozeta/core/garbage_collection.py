import gc

# At Python's default, start-up, imports and bursts of requests keep rescanning live objects.
ALLOCATION_THRESHOLD = 20_000


def reduce_garbage_collection() -> None:
    """Collect less often, and skip the objects that exist now, such as the imported modules."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
