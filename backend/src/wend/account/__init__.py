"""The `/me` endpoints: the user, preferences and account deletion."""
