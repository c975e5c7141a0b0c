"""Builders of sync records. Their times lie in the past, so the server does not clamp them."""


def format_minute(minute):
    return f"2025-03-01T12:{minute:02}:00Z"


def create_favorite(target_id="galatasaray", minute=0, **fields):
    return {
        "targetType": "team",
        "targetId": target_id,
        "sortIndex": 0,
        "createdAt": format_minute(0),
        "updatedAt": format_minute(minute),
        "deleted": False,
    } | fields


def create_preference(minute=0, **fields):
    return {
        "scope": "team",
        "targetId": "galatasaray",
        "kickoff": None,
        "goal": True,
        "halftime": None,
        "periodEnd": None,
        "fulltime": False,
        "updatedAt": format_minute(minute),
        "deleted": False,
    } | fields


def post_sync(client, headers, **body):
    return client.post("/sync", json=body, headers=headers).raise_for_status().json()
