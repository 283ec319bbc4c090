"""Training pictures: documents as a camera sees them, with the truth about their edges."""
