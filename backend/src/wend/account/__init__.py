"""The `/me` endpoints and account deletion."""
