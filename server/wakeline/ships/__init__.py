"""Ships: tracking, storage and the API."""
