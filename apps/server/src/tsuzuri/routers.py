from tsuzuri.accounts.router import router as accounts_router
from tsuzuri.auth.router import router as auth_router
from tsuzuri.balances.router import router as balances_router
from tsuzuri.billing.router import router as billing_router
from tsuzuri.budgets.router import router as budgets_router
from tsuzuri.categories.router import router as categories_router
from tsuzuri.connections.router import router as connections_router
from tsuzuri.exports.router import router as exports_router
from tsuzuri.general_ledger.router import router as general_ledger_router
from tsuzuri.goals.router import router as goals_router
from tsuzuri.groups.router import router as groups_router
from tsuzuri.health.router import router as health_router
from tsuzuri.imports.router import router as imports_router
from tsuzuri.institutions.router import router as institutions_router
from tsuzuri.merges.router import router as merges_router
from tsuzuri.notifications.router import router as notifications_router
from tsuzuri.offers.router import router as offers_router
from tsuzuri.receipts.router import router as receipts_router
from tsuzuri.rules.router import router as rules_router
from tsuzuri.support.router import router as support_router
from tsuzuri.sync.router import router as sync_router
from tsuzuri.transactions.router import router as transactions_router
from tsuzuri.users.router import router as users_router

ROUTERS = [
    accounts_router,
    auth_router,
    balances_router,
    billing_router,
    budgets_router,
    categories_router,
    connections_router,
    exports_router,
    general_ledger_router,
    goals_router,
    groups_router,
    health_router,
    imports_router,
    institutions_router,
    merges_router,
    notifications_router,
    offers_router,
    receipts_router,
    rules_router,
    support_router,
    sync_router,
    transactions_router,
    users_router,
]
