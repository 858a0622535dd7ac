"""Tables of the liturgy package."""
