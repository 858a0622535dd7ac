"""Tables of the parishes package."""
