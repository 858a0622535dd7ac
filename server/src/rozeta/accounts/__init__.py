"""Accounts, sessions, the sign-in limit and e-mailed password links."""
