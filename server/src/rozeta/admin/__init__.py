"""The curia's web admin."""
