"""Port calls: detection from position fixes, and storage."""
