"""The diocese's name and contact details."""
