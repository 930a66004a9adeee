from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_row_counts(engine):
    """Yield a list that receives, for each SQL statement, how many rows it returned or wrote."""
    row_counts = []

    def record_row_count(_connection, cursor, *_arguments):
        row_counts.append(cursor.rowcount)

    event.listen(engine, "after_cursor_execute", record_row_count)
    try:
        yield row_counts
    finally:
        event.remove(engine, "after_cursor_execute", record_row_count)
