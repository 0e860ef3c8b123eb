"""Graph search and route generation, independent of Flask and SQLAlchemy."""
