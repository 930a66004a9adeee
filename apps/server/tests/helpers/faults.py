from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def intercept_statement(context, callback, *, containing):
    """Call `callback` before the first SQL statement that contains the text `containing`."""
    pending_callbacks = [callback]

    def check_statement(_connection, _cursor, statement, *_arguments):
        if pending_callbacks and containing in statement:
            pending_callbacks.pop()()

    event.listen(context.engine, "before_cursor_execute", check_statement)
    try:
        yield
    finally:
        event.remove(context.engine, "before_cursor_execute", check_statement)
    assert not pending_callbacks, f"No statement contained {containing}"


def run_before_lock(context, callback):
    """Let `callback` commit first, as if it held the row lock that the next request waits for."""
    return intercept_statement(context, callback, containing="FOR UPDATE")


def fail_statement(context, *, containing):
    def raise_error():
        raise RuntimeError("Injected failure")

    return intercept_statement(context, raise_error, containing=containing)
