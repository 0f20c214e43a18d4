"""Reads contact files and address books, and merges their records into a workspace."""
