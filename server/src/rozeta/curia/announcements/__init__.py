"""The template of one Sunday's parish announcements."""
