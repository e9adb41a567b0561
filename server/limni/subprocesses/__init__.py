"""Keeps CPU-bound work out of the web workers."""
