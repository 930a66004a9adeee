from tests.helpers.connections import link_institution, list_linked_accounts


def unlink(user, connection_id, **params):
    user.delete(f"/connections/{connection_id}", params=params).raise_for_status()


def test_unlink_keeps_the_history_and_the_balance(user):
    connection_id = link_institution(user)
    [account] = list_linked_accounts(user)

    unlink(user, connection_id)

    assert user.get_snapshot()["connections"] == []
    assert len(user.list_transactions()) == 4
    assert user.get_balance(account["id"]) == 842_300


def test_unlink_can_delete_the_history(user):
    unlink(user, link_institution(user), deletesHistory=True)

    assert [account["isWallet"] for account in user.get_snapshot()["accounts"]] == [True]
    assert user.list_transactions() == []


def test_deleted_history_is_reported_to_other_devices(user):
    connection_id = link_institution(user)
    cursor = user.sync()["cursor"]

    unlink(user, connection_id, deletesHistory=True)

    assert len(user.sync(cursor)["deletedTransactionIds"]) == 4


def test_linking_again_reattaches_without_duplicates(user):
    connection_id = link_institution(user)
    [original_account] = list_linked_accounts(user)
    unlink(user, connection_id)

    link_institution(user)

    assert [account["id"] for account in list_linked_accounts(user)] == [original_account["id"]]
    assert len(user.list_transactions()) == 4


def test_link_attaches_the_only_manual_account_at_the_institution(user):
    body = {"name": "給与口座", "type": "deposit", "institutionId": "0005"}
    user.post("/accounts", json=body)

    link_institution(user)

    [account] = list_linked_accounts(user)
    assert (account["name"], account["balanceJpy"]) == ("給与口座", 842_300)


def test_deleting_a_cards_history_turns_its_settlements_into_spending(user):
    link_institution(user, "komorebi-bank")
    card_connection_id = link_institution(user, "sorairo-card")

    unlink(user, card_connection_id, deletesHistory=True)

    settlements = [row for row in user.list_transactions() if "そらいろカード" in row["payee"]]
    assert {(row["kind"], row["transferAccountId"]) for row in settlements} == {("expense", None)}
