"""Diocesan events."""
