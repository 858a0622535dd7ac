"""Tables of the curia package."""
