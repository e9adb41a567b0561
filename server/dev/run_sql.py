"""Runs the SQL on standard input in one transaction. End-to-end tests write their data with it."""

import os
import sys

import psycopg

if __name__ == "__main__":
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        connection.execute(sys.stdin.buffer.read())
