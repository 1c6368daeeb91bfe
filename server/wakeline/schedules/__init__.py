"""Published port schedules and the calls expected at a port."""
