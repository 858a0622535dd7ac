"""Tells connected apps which public resources have changed."""
