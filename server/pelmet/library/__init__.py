"""The read-only public material library."""
