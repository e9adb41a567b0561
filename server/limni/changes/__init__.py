"""Change tracking by database triggers, for the response cache and for live updates."""
