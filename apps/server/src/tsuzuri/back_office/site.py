from fastapi import FastAPI

from tsuzuri.context import AppContext


def mount_back_office(app: FastAPI, context: AppContext) -> None:
    """Mount the staff site on `app`."""
