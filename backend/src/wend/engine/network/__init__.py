"""The walkable network: graph arrays, geometry and snapping."""
