import uuid


def build_sample_id(name: str) -> uuid.UUID:
    """Return the same id in every database, so that links and favourites survive a reset."""
    return uuid.uuid5(uuid.NAMESPACE_URL, f"limni:sample:{name}")
