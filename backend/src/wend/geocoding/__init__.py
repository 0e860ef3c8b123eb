"""Start suggestions and the list of covered regions."""
