"""A stand-in for the AIS feed: the catalog's ships on fixed itineraries, as NMEA 0183."""
