"""Describes a line on the network: instructions, sections, warnings, highlights and name."""
