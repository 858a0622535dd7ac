"""Push subscriptions and push delivery."""
