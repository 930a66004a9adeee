import uuid
from datetime import timedelta

from fastapi.testclient import TestClient

from tsuzuri.clock import get_now, get_today
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.deduplication import compare_with_ledger
from tsuzuri.transactions.ingestion import IncomingRow, ingest_rows
from tsuzuri.transactions.models import TransactionSource

PASSWORD = "correct-horse-battery"


def build_signup_body(**overrides):
    return {
        "email": f"{uuid.uuid4().hex}@example.com",
        "password": PASSWORD,
        "termsConsent": True,
        "aggregationConsent": True,
        "bankDataConsent": True,
        **overrides,
    }


class ApiUser(TestClient):
    """An HTTP client that has signed up and sends its bearer token."""

    def __init__(self, app, **signup_overrides):
        super().__init__(app)
        self.context = app.state.context
        body = build_signup_body(**signup_overrides)
        self.headers["Authorization"] = f"Bearer {self.fetch_token(body)}"
        snapshot = self.get_snapshot()
        self.email = body["email"]
        self.id = snapshot["user"]["id"]
        self.wallet_id = snapshot["accounts"][0]["id"]

    def fetch_token(self, signup_body):
        return self.post("/auth/signup", json=signup_body).raise_for_status().json()["token"]

    def sync(self, since=None):
        params = {"since": since} if since else {}
        return self.get("/sync", params=params).raise_for_status().json()

    def sync_all_pages(self):
        pages = [self.sync()]
        while pages[-1]["remainingCount"]:
            pages.append(self.sync(pages[-1]["cursor"]))
        return pages

    def get_snapshot(self):
        return self.sync_all_pages()[-1]["snapshot"]

    def list_transactions(self):
        return [row for page in self.sync_all_pages() for row in page["transactions"]]

    def get_balance(self, account_id):
        accounts = self.get_snapshot()["accounts"]
        return next(account["balanceJpy"] for account in accounts if account["id"] == account_id)

    def build_entry(self, **overrides):
        return {
            "id": str(uuid.uuid4()),
            "accountId": self.wallet_id,
            "date": get_today().isoformat(),
            "amountJpy": -580,
            "kind": "expense",
            "categoryId": "food",
            **overrides,
        }

    def add_entry(self, **overrides):
        response = self.post("/transactions", json=self.build_entry(**overrides))
        return response.raise_for_status().json()

    def ingest(self, rows: list[IncomingRow], source=TransactionSource.SYNC):
        """Store `rows` as a connection sync or an import would."""
        with self.context.session_factory.begin() as session:
            user = begin_revision(session, user_id=self.id)
            new_rows, _ = compare_with_ledger(session, user, rows, source=source)
            return ingest_rows(session, user, new_rows, source=source)

    def set_premium(self, duration=timedelta(days=30)):
        """Make the plan end `duration` from now. A negative `duration` expires it."""
        with self.context.session_factory.begin() as session:
            begin_revision(session, user_id=self.id).premium_until = get_now() + duration
