"""The list, form and deletion behaviour that all record views share."""
