"""Records of the clergy panel."""
