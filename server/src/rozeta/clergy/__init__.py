"""Bishops and priests."""
