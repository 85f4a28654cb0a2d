error.listing_unavailable: هذا المكان غير متاح
