"""CSV imports of ports, ships, webcams and port schedules."""
