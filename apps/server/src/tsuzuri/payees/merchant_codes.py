from tsuzuri.payees.data_files import read_data_rows

# ISO 18245 merchant category codes. Codes of mixed retail, such as department stores, are omitted.
CATEGORY_IDS_BY_MERCHANT_CODE = {
    f"{code:04}": row["category"]
    for row in read_data_rows("merchant_codes.csv")
    for code in range(int(row["first_code"]), int(row["last_code"]) + 1)
}
