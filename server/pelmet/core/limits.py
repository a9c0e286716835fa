"""Size limits of the API. docs/deployment.md lists them."""

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_RECORDS_PER_BATCH = 500
MAX_RECORD_BYTES = 256 * 1024
MAX_IMAGE_BYTES = 20 * 1024 * 1024
