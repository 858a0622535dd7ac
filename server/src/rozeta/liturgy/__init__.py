"""Liturgical days with their readings, saints, prayers and reflections."""
