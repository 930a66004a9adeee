def test_ledger_response_forbids_caching(user):
    assert user.get("/sync").headers["Cache-Control"] == "no-store"
