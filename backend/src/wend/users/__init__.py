"""The rows of a user and of their preferences."""
