# What the test logins see: a booking in every state, favourites and conversations.
# guestIndex refers to guests in users.yaml, and startDay counts days from today.
bookings:
  - { status: confirmed, listing: Al Hajar Rest House, guestIndex: 0, age: 50h, startDay: 27, nightCount: 2, guestCount: 6 }
  - { status: awaiting_payment, listing: Wahiba Star Camp, guestIndex: 0, age: 1m, startDay: 34, nightCount: 2, guestCount: 4 }
  - { status: requested, listing: Khor Sham Dhow, guestIndex: 0, age: 3h, startDay: 42, nightCount: 1, guestCount: 8 }
  - { status: completed, listing: Darbat Resort, guestIndex: 0, age: 400h, startDay: -5, nightCount: 2, guestCount: 5 }
  - { status: cancelled_guest, listing: Al Sawadi Rest House, guestIndex: 0, age: 200h, startDay: 21, nightCount: 2, guestCount: 12 }
  - { status: cancelled_owner, listing: Ras Al Hadd Caravan, guestIndex: 0, age: 300h, startDay: 1, nightCount: 1, guestCount: 3 }
  - { status: declined, listing: Al Mouj Yacht, guestIndex: 0, age: 120h, startDay: 14, nightCount: 1, guestCount: 6 }
  - { status: expired, listing: Dibba Bay Resort, guestIndex: 0, age: 30h, startDay: 20, nightCount: 2, guestCount: 4 }
  - { status: confirmed, listing: Al Hajar Rest House, guestIndex: 3, age: 150h, startDay: 0, nightCount: 2, guestCount: 9 }
  - { status: awaiting_payment, listing: Al Hajar Rest House, guestIndex: 5, age: 2m, startDay: 22, nightCount: 2, guestCount: 7 }
  - { status: completed, listing: Al Hajar Rest House, guestIndex: 6, age: 350h, startDay: -5, nightCount: 2, guestCount: 10 }
  - { status: requested, listing: Al Falaj Farm, guestIndex: 2, age: 2h, startDay: 35, nightCount: 1, guestCount: 8 }
  - status: requested
    listing: Al Falaj Farm
    guestIndex: 1
    age: 19h
    startDay: 27
    nightCount: 2
    guestCount: 14
    note: We are three families with young children. Could you have the majlis ready before sunset?

favourites: [Jabal Terraces Resort, Khor Sham Dhow, Al Hajar Rest House]

# The guest writes first, and then the two sides alternate.
conversations:
  - listing: Al Hajar Rest House
    guestIndex: 0
    age: 1h
    messages:
      - Assalamu alaikum. Is the pool fully private? We are a family of six.
      - Wa alaikum assalam, Maryam. Yes, it is walled on every side, and there is a shallow end.
      - Lovely. Can we use the barbecue in the evening?
      - Of course. Charcoal is included, and kahwa and dates will be waiting.
  - listing: Wahiba Star Camp
    guestIndex: 0
    age: 26h
    messages:
      - السلام عليكم، هل نحتاج سيارة دفع رباعي للوصول إلى المخيم؟
      - وعليكم السلام. لا حاجة، اتركوا سيارتكم عندنا في بدية ونحن نوصلكم.
      - ممتاز، شكرًا لك.
  - listing: Al Falaj Farm
    guestIndex: 2
    age: 2h
    messages:
      - مساء الخير، هل الملعب مضاء في الليل؟
