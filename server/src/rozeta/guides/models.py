"""Tables of the guides package."""
