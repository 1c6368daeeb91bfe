"""The ingest process: from an AIS feed or log to the database."""
