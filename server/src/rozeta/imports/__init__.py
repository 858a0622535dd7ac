"""Table parsing and the import report, shared by all importers."""
