"""Randomness, geometry and image helpers shared by documents and scenes."""
