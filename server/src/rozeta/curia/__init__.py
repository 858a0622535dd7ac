"""What the curia keeps for its priests, and the routes of the clergy panel."""
