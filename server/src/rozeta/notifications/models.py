"""Tables of the notifications package."""
