"""Current weather by grid cell, from an Open-Meteo upstream."""
