"""Reads Mass hours as people type them. It rejects any cell that has more than one reading."""
