"""Accounts, tokens, password reset and rate limits."""
