"""The port directory."""
