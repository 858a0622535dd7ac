"""Parishes, Mass schedules, intentions, announcements and streams."""
