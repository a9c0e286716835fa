"""Each account's images: upload, download, reference counts and clean-up."""
