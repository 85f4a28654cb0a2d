error.listing_unavailable: Listing unavailable
