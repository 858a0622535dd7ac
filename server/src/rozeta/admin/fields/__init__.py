"""Form fields, which keep the typed text until it is converted for a save."""
