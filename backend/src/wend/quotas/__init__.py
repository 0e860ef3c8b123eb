"""What one account may store, and how fast it may write."""
