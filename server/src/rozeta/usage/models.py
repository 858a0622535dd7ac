"""Tables of the usage package."""
