"""A parish's own edits of its announcements, intentions and hours, and feast readiness."""
