import csv
import io

import pytest

from tests.helpers.api_user import ApiUser


def export_rows(user):
    content = user.get("/exports/transactions.csv").raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def test_csv_starts_with_utf8_bom_and_uses_crlf(user):
    content = user.get("/exports/transactions.csv").content

    assert content.startswith("\ufeff日付,内容,".encode())
    assert content.endswith(b"\r\n")


def test_row_holds_names_and_a_numeric_amount(user):
    entry = user.add_entry(date="2027-01-05", payee="喫茶みどり", categoryId="food.cafe", memo="朝")

    assert export_rows(user) == [
        {
            "日付": "2027-01-05",
            "内容": "喫茶みどり",
            "金額（円）": "-580",
            "種別": "支出",
            "カテゴリ": "食費",
            "サブカテゴリ": "カフェ",
            "金融機関": "",
            "口座": "財布",
            "振替先": "",
            "メモ": "朝",
            "集計": "",
            "ID": entry["id"],
        }
    ]


def test_csv_follows_the_language_of_the_user(app):
    user = ApiUser(app, language="en")
    user.add_entry()

    [row] = export_rows(user)

    assert (row["Kind"], row["Category"]) == ("Expense", "Food")


def test_csv_includes_history_hidden_by_the_free_plan(user):
    user.add_entry(date="2010-04-01")

    assert [row["日付"] for row in export_rows(user)] == ["2010-04-01"]


def test_csv_excludes_other_users(user, other_user):
    other_user.add_entry()

    assert export_rows(user) == []


@pytest.mark.parametrize("memo", ["=1+1", "+1", "-1", "@SUM(A1)", "＝1+1", "－1", " =1", "\t=1"])
def test_formula_is_escaped(user, memo):
    user.add_entry(memo=memo)

    assert export_rows(user)[0]["メモ"] == f"'{memo}"


def test_separators_stay_inside_their_cell(user):
    user.add_entry(memo='a,"b"\r\n=1')

    assert [row["メモ"] for row in export_rows(user)] == ['a,"b"\r\n=1']


def test_twenty_first_export_in_an_hour_is_refused(user):
    statuses = [user.get("/exports/transactions.csv").status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]
