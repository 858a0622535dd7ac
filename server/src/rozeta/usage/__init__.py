"""Anonymous usage counters."""
