"""The Polish liturgical calendar."""
