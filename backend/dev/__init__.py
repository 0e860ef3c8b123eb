"""The dev backend: the product's application with stand-ins for every external system."""
