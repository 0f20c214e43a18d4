"""Texts and delivery receipts over SMPP 3.4."""
