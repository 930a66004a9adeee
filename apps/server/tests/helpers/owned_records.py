from functools import cached_property

from tests.helpers.connections import add_bank_transaction, link_institution
from tests.helpers.statements import build_bank_file, import_file, preview_file
from tsuzuri.clock import get_today

STATEMENT = build_bank_file("2025/6/2,デビット,喫茶みどり,580,,10000,,,")
GOAL = {"name": "旅行", "targetJpy": 300_000, "monthlyJpy": 20_000}


class OwnedRecords:
    """One record of each kind that belongs to `user`, created through the API on first use."""

    def __init__(self, user):
        self.user = user

    def create_record(self, path, **body):
        return self.user.post(path, json=body).raise_for_status().json()["id"]

    def create_all(self):
        for name, attribute in vars(OwnedRecords).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)

    @cached_property
    def account_id(self):
        return self.create_record("/accounts", name="貯金", type="deposit")

    @cached_property
    def category_id(self):
        return self.create_record("/categories", name="ペット")

    @cached_property
    def connection_id(self):
        return link_institution(self.user)

    @cached_property
    def contribution_id(self):
        path = f"/goals/{self.goal_id}/contributions"
        return self.create_record(path, date=get_today().isoformat(), amountJpy=1_000)

    @cached_property
    def goal_id(self):
        return self.create_record("/goals", **GOAL)

    @cached_property
    def group_id(self):
        return self.create_record("/groups", name="家族", accountIds=[self.user.wallet_id])

    @cached_property
    def import_id(self):
        return preview_file(self.user, STATEMENT)["id"]

    @cached_property
    def completed_import_id(self):
        return import_file(self.user, STATEMENT)["id"]

    @cached_property
    def merge_pair(self):
        entry = self.user.add_entry(amountJpy=-4_321, payee="書店")
        add_bank_transaction(self.user, self.connection_id, amountJpy=-4_321, payee="書店")
        rows = self.user.list_transactions()
        row = next(row for row in rows if row["mergeCandidateId"] == entry["id"])
        return {"transactionId": row["id"], "entryId": entry["id"]}

    @cached_property
    def notification_id(self):
        add_bank_transaction(self.user, self.connection_id, amountJpy=-1_000, payee="書店")
        return self.user.get_snapshot()["notifications"][0]["id"]

    @cached_property
    def rule_id(self):
        self.user.add_entry(payee="喫茶みどり")
        return self.user.get("/rules").json()[0]["id"]

    @cached_property
    def ticket_id(self):
        return self.create_record("/support/tickets", subject="質問", body="本文")

    @cached_property
    def transaction_id(self):
        return self.user.add_entry()["id"]
