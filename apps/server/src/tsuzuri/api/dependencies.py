from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from tsuzuri.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def acquire_session_slot(request: Request) -> AsyncIterator[None]:
    """Queue surplus requests on the event loop.

    Otherwise every worker thread can block on the connection pool while the requests that hold
    the connections wait for a thread.
    """
    async with request.app.state.session_slots:
        yield


def open_session(
    context: Context, _slot: Annotated[None, Depends(acquire_session_slot, scope="function")]
) -> Iterator[Session]:
    with context.session_factory() as session:
        yield session
        session.commit()


# The "function" scope commits before the response is sent, so a 2xx always means "stored".
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
