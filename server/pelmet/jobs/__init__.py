"""Background jobs on Celery: mail and clean-up."""
