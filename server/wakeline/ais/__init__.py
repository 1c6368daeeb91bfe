"""AIS over NMEA 0183: from raw bytes to decoded reports."""
