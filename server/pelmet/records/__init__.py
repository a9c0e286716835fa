"""The `data` model of each synced record type. The app's record types are generated from these."""
