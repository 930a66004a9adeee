from sqlalchemy import func, select

from tsuzuri.database.migration import load_metadata


def is_deleted_with_user(table):
    """Return whether a chain of mandatory ON DELETE CASCADE keys leads from `table` to users."""
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and key.column.table is not table
        and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def list_user_tables():
    return [table for table in load_metadata().sorted_tables if is_deleted_with_user(table)]


def count_rows_by_table(context):
    """Return the row count of each non-empty table that holds users' rows."""
    with context.engine.connect() as connection:
        row_counts = {
            table.name: connection.scalar(select(func.count()).select_from(table))
            for table in list_user_tables()
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}
