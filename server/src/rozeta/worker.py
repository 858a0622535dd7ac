"""Celery worker that delivers the outbox."""
