"""Push, pull and live change notifications."""
