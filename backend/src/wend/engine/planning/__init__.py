"""Chooses waypoints, connects them and fits the path to the requested length."""
