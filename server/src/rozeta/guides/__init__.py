"""Sacrament guides, the examination of conscience and Bible explanations."""
