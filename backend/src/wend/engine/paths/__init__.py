"""Paths to or along a given line: return path, direct path, map matching and offline map."""
