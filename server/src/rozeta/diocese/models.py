"""Tables of the diocese package."""
