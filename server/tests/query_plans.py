def count_rows_read(plan):
    own_count = (plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)) * plan["Actual Loops"]
    return max([own_count, *map(count_rows_read, plan.get("Plans", []))])


def get_largest_scan(session, statements):
    """Run each SELECT again, and return the most rows that one plan node read."""
    results = [
        session.connection().exec_driver_sql(f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}", parameters)
        for sql, parameters in statements
        if sql.startswith("SELECT")
    ]
    return max(count_rows_read(result.scalar()[0]["Plan"]) for result in results)
