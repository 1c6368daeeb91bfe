"""Port webcams."""
