"""Rules that favourites and recordings share: versions, tombstones and cursor pages."""
