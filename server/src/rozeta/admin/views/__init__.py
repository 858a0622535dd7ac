"""The pages of the admin, by feature."""
