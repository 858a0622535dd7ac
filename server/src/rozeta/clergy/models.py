"""Tables of the clergy package."""
