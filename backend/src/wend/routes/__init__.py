"""Route generation, history and storage."""
