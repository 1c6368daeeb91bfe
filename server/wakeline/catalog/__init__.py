"""The packaged catalogs of cruise ships and cruise ports."""
