"""Settings, database access, errors and middleware that every domain uses."""
