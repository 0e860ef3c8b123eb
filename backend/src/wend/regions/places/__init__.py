"""Place search: the index of each region, and the geocoder that queries them."""
