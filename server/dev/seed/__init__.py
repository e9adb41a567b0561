"""Sample content for development. It includes no readings: the real pulls store those."""
