from datetime import timedelta

from sqlalchemy import select

from tests.helpers.statements import (
    build_bank_file,
    build_card_file,
    build_file,
    get_account_id,
    import_file,
    list_account_names,
    preview_file,
    upload_file,
)
from tsuzuri.clock import get_today
from tsuzuri.imports.models import StatementImport
from tsuzuri.imports.payload import load_statement

SALARY_LINE = "2025/3/25,給与,,,280000,300000"
WATER_LINE = "2025/3/27,水道料,,8400,,291600"


def test_preview_reports_format_period_counts_and_sums(premium_user):
    import_file(premium_user, build_bank_file("2025/3/1,ガス料,,4100,,20000"))
    content = build_bank_file(
        "2025/3/1,ガス料,,4100,,20000", SALARY_LINE, WATER_LINE, "3/32,電気,,1"
    )

    preview = preview_file(premium_user, content)

    expected_fields = {
        "formatName": "三菱UFJ銀行",
        "startDate": "2025-03-01",
        "endDate": "2025-03-27",
        "newCount": 2,
        "duplicateCount": 1,
        "unreadableRows": [{"lineNumber": 5, "cause": "date"}],
        "inflowJpy": 280000,
        "outflowJpy": -8400,
    }
    assert {name: preview[name] for name in expected_fields} == expected_fields


def test_preview_leaves_the_ledger_unchanged(premium_user):
    preview_file(premium_user, build_bank_file(SALARY_LINE))

    assert premium_user.list_transactions() == []
    assert list_account_names(premium_user) == ["財布"]


def test_preview_counts_rows_that_the_free_plan_hides(user):
    old_date = get_today() - timedelta(days=400)
    content = build_bank_file(f"{old_date},ガス料,,4100", f"{get_today()},ガス料,,4300")

    assert preview_file(user, content)["hiddenCount"] == 1


def test_preview_suggests_the_account_of_the_previous_import(premium_user):
    first_result = import_file(premium_user, build_bank_file(SALARY_LINE))
    premium_user.patch(f"/accounts/{get_account_id(first_result)}", json={"name": "生活費"})

    preview = preview_file(premium_user, build_bank_file(WATER_LINE))

    assert get_account_id(preview) == get_account_id(first_result)


def test_unlisted_file_takes_the_institution_that_the_user_started_from(user):
    content = build_file("日付,内容,金額", "2025/3/27,水道料,-8400")

    preview = preview_file(user, content, institutionId="0035")

    assert preview["accounts"][0]["name"] == "ソニー銀行"


def test_unlisted_file_finds_the_account_of_its_previous_import(user):
    result = import_file(user, build_file("日付,内容,金額", "2025/3/27,水道料,-8400"))

    preview = preview_file(user, build_file("日付,内容,金額", "2025/4/27,水道料,-8100"))

    assert get_account_id(preview) == get_account_id(result)


def test_another_unlisted_institution_gets_its_own_account(user):
    import_file(user, build_file("日付,内容,金額", "2025/3/27,水道料,-8400"))

    preview = preview_file(user, build_file("利用日,利用先,利用額", "2025/3/2,青空書店,1650"))

    assert get_account_id(preview) is None


def test_choosing_another_account_recounts_duplicates(premium_user):
    import_file(premium_user, build_bank_file(SALARY_LINE))
    preview = preview_file(premium_user, build_bank_file(SALARY_LINE))

    response = premium_user.put(f"/imports/{preview['id']}/accounts", json={"accountIds": [None]})

    assert (preview["newCount"], response.json()["newCount"]) == (0, 1)


def test_mapping_needs_one_id_for_each_account(user):
    preview = preview_file(user, build_bank_file(SALARY_LINE))

    response = user.put(f"/imports/{preview['id']}/accounts", json={"accountIds": []})

    assert response.status_code == 422


def test_mapping_refuses_another_users_account(user, other_user):
    preview = preview_file(user, build_bank_file(SALARY_LINE))

    body = {"accountIds": [other_user.wallet_id]}
    response = user.put(f"/imports/{preview['id']}/accounts", json=body)

    assert response.status_code == 404


def test_upload_refuses_another_users_account(user, other_user):
    response = upload_file(user, build_bank_file(SALARY_LINE), accountId=other_user.wallet_id)

    assert response.status_code == 404


def test_malformed_file_is_refused_with_its_line(user):
    response = upload_file(user, build_card_file('2025/03/02,"青空書店,本人,1回払い,1650'))

    assert response.status_code == 422
    assert (response.json()["code"], response.json()["details"]) == (
        "statement_malformed",
        {"line": 2},
    )


def test_file_over_the_size_limit_is_refused(user):
    assert upload_file(user, b"0" * 21 * 1024 * 1024).status_code == 413


def test_holder_name_and_card_number_are_not_stored(user, context):
    holder_line = "綴　花子　様,4980-1111-2222-3***,三井住友カードＶＩＳＡ"
    preview_file(user, build_file(holder_line, "2025/03/02,青空書店,1650,1,1,1650,"))

    with context.session_factory() as session:
        stored_text = repr(load_statement(session.scalars(select(StatementImport)).one()))

    assert "青空書店" in stored_text
    assert "花子" not in stored_text
    assert "4980" not in stored_text
