"""Push subscriptions, push delivery and live updates."""
