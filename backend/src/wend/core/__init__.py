"""Infrastructure that every feature shares: database, errors, logs, events and tasks."""
