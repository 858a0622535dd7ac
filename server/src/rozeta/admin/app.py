from fastapi import FastAPI

from rozeta.core.dependencies import AppContext


def mount_admin(app: FastAPI, context: AppContext) -> None:
    """Mount the admin at /admin."""
