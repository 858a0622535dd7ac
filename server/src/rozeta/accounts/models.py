"""Tables of the accounts package."""
