"""OpenStreetMap import, region files and geocoding."""
