"""Describes a finished path: waypoints, instructions and name."""
