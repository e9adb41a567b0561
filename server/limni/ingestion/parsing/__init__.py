"""The parser of readings tables, shared by feeds, uploads and `flask readings import`."""
