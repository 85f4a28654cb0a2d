// The maximums of the contract's `Price` (in baisa), `GuestCount` and `RoomCount`.
export const MAX_PRICE = 99_999_999;
export const MAX_GUEST_COUNT = 5000;
export const MAX_ROOM_COUNT = 100;
