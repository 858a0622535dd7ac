"""The local stand-in: the real app factory with fixtures and fault switches."""
