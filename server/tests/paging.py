def fetch_all_pages(client, path, **query):
    """Follow `nextCursor` to the end, and return the items of every page."""
    items, cursor = [], None
    while True:
        page = client.get(path, query_string={**query, "cursor": cursor}).json
        items += page["items"]
        cursor = page["nextCursor"]
        if cursor is None:
            return items


def list_ids(items):
    return [item["id"] for item in items]
