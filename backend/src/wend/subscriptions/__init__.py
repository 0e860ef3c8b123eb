"""Verified purchases and the tier that they grant."""
