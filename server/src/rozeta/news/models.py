"""Tables of the news package."""
