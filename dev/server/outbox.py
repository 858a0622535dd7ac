"""Delivers the outbox without Redis, and logs mail and push instead of sending them."""

from fastapi import FastAPI


def start_outbox_logger(app: FastAPI, *, public_url: str) -> None:
    """Start the delivery loop."""
