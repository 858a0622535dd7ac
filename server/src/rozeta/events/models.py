"""Tables of the events package."""
