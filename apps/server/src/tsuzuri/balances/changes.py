from collections.abc import Sequence
from datetime import date

from sqlalchemy import case, delete, tuple_, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.balances.calculation import DayBalance
from tsuzuri.balances.models import DailyBalance
from tsuzuri.database.json_rows import build_json_rows


class BalanceChanges:
    """Collects the writes for all accounts, so that `save` needs three statements at most."""

    def __init__(self, *, start_date: date) -> None:
        self.start_date = start_date
        self.offset_by_account: dict[str, int] = {}
        self.deleted_keys: list[tuple[str, date]] = []
        self.upserted_rows: list[dict[str, object]] = []

    def shift_earlier_rows(self, account_id: str, *, offset_jpy: int) -> None:
        """Add `offset_jpy` to the account's rows dated before `start_date`."""
        if offset_jpy:
            self.offset_by_account[account_id] = offset_jpy

    def replace_rows(
        self, account_id: str, *, stored_rows: Sequence[DayBalance], rows: Sequence[DayBalance]
    ) -> None:
        deleted_dates = {row.date for row in stored_rows} - {row.date for row in rows}
        self.deleted_keys += [(account_id, day) for day in deleted_dates]
        self.upserted_rows += [
            {"account_id": account_id, **row._asdict()}
            for row in sorted(set(rows) - set(stored_rows))
        ]

    def save(self, session: Session) -> None:
        options = {"synchronize_session": False}
        if self.offset_by_account:
            offset = case(self.offset_by_account, value=DailyBalance.account_id)
            session.execute(
                update(DailyBalance)
                .where(DailyBalance.account_id.in_(self.offset_by_account))
                .where(DailyBalance.date < self.start_date)
                .values(balance_jpy=DailyBalance.balance_jpy + offset),
                execution_options=options,
            )
        if self.deleted_keys:
            key = tuple_(DailyBalance.account_id, DailyBalance.date)
            session.execute(
                delete(DailyBalance).where(key.in_(self.deleted_keys)), execution_options=options
            )
        if self.upserted_rows:
            rows = build_json_rows(DailyBalance, self.upserted_rows)
            session.execute(
                insert(DailyBalance)
                .from_select(rows.c.keys(), rows)
                .on_duplicate_key_update(
                    balance_jpy=rows.c.balance_jpy, is_reported=rows.c.is_reported
                )
            )
