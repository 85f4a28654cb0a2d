# Sample listings, newest first. Amounts are baisa; ownerIndex refers to owners in users.yaml.

- nameEn: Al Hajar Rest House
  nameAr: استراحة جبال الحجر
  type: rest_house
  ownerIndex: 0
  description: >-
    استراحة عائلية مسوّرة عند سفح جبل شمس، فيها مسبح خاص ومجلس من سعف النخيل، وحديقة واسعة تحلو فيها
    السهرات مع الأهل والأصدقاء. تبعد عشر دقائق عن حارة الحمراء القديمة، والطريق إليها معبّد حتى
    الباب.
  descriptionEn: >-
    A walled family retreat below Jabal Shams, with a private pool, a palm-frond majlis and a garden
    made for long evenings. The old quarter of Al Hamra is ten minutes away, and the road is paved
    to the gate.
  wilayat: al_hamra
  lat: 23.1215
  lng: 57.2865
  capacity: 12
  bedroomCount: 4
  bathroomCount: 3
  priceWeekday: 40000
  priceWeekend: 60000
  dayUsePriceWeekday: 25000
  dayUsePriceWeekend: 35000
  familiesOnly: true
  securityDeposit: 20000
  houseRules: |-
    يُرجى خفض الصوت بعد منتصف الليل، ومرافقة الأطفال عند المسبح.
    Please keep the noise down after midnight, and stay with children at the pool.
  licenceNumber: L2400100
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, barbecue, majlis, play_area, wifi, children_pool, not_overlooked, garden, mountain_view, kitchen, air_conditioning, parking]
  photos: [villa, majlis, pool-2, bedroom-1, terrace]

- nameEn: Khor Sham Dhow
  nameAr: سفينة خور شم
  type: yacht
  ownerIndex: 1
  description: >-
    سفينة خشبية تقليدية تبحر بكم من ميناء خصب إلى خور شم، حيث الدلافين وجزيرة التلغراف. يرافقكم
    نوخذة وطاهٍ، وعدّة الغوص السطحي جاهزة على المتن.
  descriptionEn: >-
    A traditional wooden dhow that sails from Khasab harbour into Khor Sham, past the dolphins and
    Telegraph Island. A captain and a cook come with you, and snorkelling gear is on board.
  wilayat: khasab
  lat: 26.205
  lng: 56.248
  capacity: 10
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 120000
  priceWeekend: 150000
  dayUsePriceWeekday: 80000
  dayUsePriceWeekend: 95000
  licenceNumber: L2400511
  bookingMode: request
  cancelPolicy: strict
  amenities: [sea_view, catering, majlis, sound_system, air_conditioning]
  photos: [dhow, yacht-2, bedroom-2]

- nameEn: Darbat Resort
  nameAr: منتجع دربات
  type: resort
  ownerIndex: 2
  description: >-
    فلل وسط الخضرة على مدخل وادي دربات. تسمعون الشلالات من الشرفة في موسم الخريف، وشاطئ طاقة على بعد
    دقائق بالسيارة.
  descriptionEn: >-
    Villas in the greenery at the mouth of Wadi Darbat. In Khareef you hear the waterfalls from the
    balcony, and Taqah beach is a short drive away.
  wilayat: taqah
  lat: 17.076
  lng: 54.435
  capacity: 8
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 65000
  priceWeekend: 85000
  licenceNumber: L2400922
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [garden, mountain_view, children_pool, play_area, wifi, kitchen, air_conditioning, parking, step_free_access, catering]
  photos: [salalah, resort-1, bedroom-2, living-room]

- nameEn: Wahiba Star Camp
  nameAr: مخيم نجوم الرمال
  type: camp
  ownerIndex: 3
  description: >-
    خيام بدوية مفروشة بين الكثبان، لكم وحدكم. نستقبلكم في بدية بسيارة دفع رباعي، والعشاء مشاوٍ على
    الجمر تحت سماء صافية.
  descriptionEn: >-
    Furnished Bedouin tents among the dunes, all to yourselves. We meet you in Bidiyah with a
    four-wheel drive, and dinner is grilled over embers under a clear sky.
  wilayat: bidiyah
  lat: 22.36
  lng: 58.77
  capacity: 16
  bedroomCount: 5
  bathroomCount: 3
  priceWeekday: 30000
  priceWeekend: 45000
  thursdayIsWeekend: true
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [fire_pit, barbecue, majlis, catering, parking, prayer_room]
  photos: [camp, camp-2, majlis, bedroom-1]

- nameEn: Al Falaj Farm
  nameAr: مزرعة الفلج
  type: farm
  ownerIndex: 0
  description: >-
    ثلاثمئة نخلة يسقيها فلج يجري طوال العام، وبينها بيت ريفي وحوض سباحة وملعب معشّب. سوق نزوى
    وقلعتها على بعد خمس دقائق.
  descriptionEn: >-
    Three hundred date palms watered by a falaj that runs all year, with a farmhouse, a pool and a
    grass pitch among them. Nizwa souq and fort are five minutes away.
  wilayat: nizwa
  lat: 22.945
  lng: 57.542
  capacity: 20
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 35000
  priceWeekend: 50000
  dayUsePriceWeekday: 20000
  dayUsePriceWeekend: 30000
  partiesAllowed: true
  bookingMode: request
  cancelPolicy: flexible
  amenities: [private_pool, barbecue, majlis, play_area, garden, football_pitch, kitchen, air_conditioning, parking]
  photos: [farm, farm-3, majlis, terrace]

- nameEn: Al Lulua Hall
  nameAr: قاعة اللؤلؤة
  type: wedding_hall
  ownerIndex: 4
  description: >-
    قاعة بلا أعمدة تتسع لأربعمئة وخمسين ضيفًا، بكوشة وثريات وجناح للعروس. يشمل السعر الإضاءة والصوت
    وطاقم ضيافة نسائيًا.
  descriptionEn: >-
    A column-free hall for 450 guests, with a stage, chandeliers and a bridal suite. The price
    includes lighting, sound and an all-female service team.
  wilayat: seeb
  lat: 23.648
  lng: 58.195
  capacity: 450
  bathroomCount: 8
  priceWeekday: 450000
  priceWeekend: 600000
  partiesAllowed: true
  securityDeposit: 100000
  licenceNumber: L2402155
  bookingMode: request
  cancelPolicy: strict
  amenities: [bridal_suite, catering, sound_system, separate_majlis, prayer_room, air_conditioning, parking, step_free_access]
  photos: [hall, hall-2, majlis]

- nameEn: Bait Bahla Manor
  nameAr: بيت بهلاء
  type: manor
  ownerIndex: 0
  description: >-
    بيت طيني عمره مئتا عام، رُمّم بأيدي حرفيي بهلاء. مجلسه بسقف منقوش، وسطحه يطل على القلعة وواحة
    النخيل.
  descriptionEn: >-
    A 200-year-old mud-brick house restored by Bahla's craftsmen. The majlis has a painted ceiling,
    and the roof looks over the fort and the oasis.
  wilayat: bahla
  lat: 22.966
  lng: 57.302
  capacity: 10
  bedroomCount: 4
  bathroomCount: 4
  priceWeekday: 55000
  priceWeekend: 75000
  familiesOnly: true
  licenceNumber: L2402566
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [majlis, separate_majlis, wifi, kitchen, air_conditioning, garden, parking]
  photos: [majlis, manor-1, bedroom-1, terrace]

- nameEn: Al Sawadi Rest House
  nameAr: استراحة السوادي
  type: rest_house
  ownerIndex: 4
  description: >-
    مسبح كبير لا يطل عليه أحد، وآخر للأطفال، ومجلسان منفصلان. شاطئ السوادي وقوارب الجزر على بعد خمس
    دقائق.
  descriptionEn: >-
    A large pool that nobody overlooks, another for children, and two separate majlis rooms. Al
    Sawadi beach and the island boats are five minutes away.
  wilayat: barka
  lat: 23.748
  lng: 57.805
  capacity: 18
  bedroomCount: 4
  bathroomCount: 4
  priceWeekday: 55000
  priceWeekend: 80000
  dayUsePriceWeekday: 35000
  dayUsePriceWeekend: 50000
  thursdayIsWeekend: true
  familiesOnly: true
  securityDeposit: 25000
  licenceNumber: L2402977
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, children_pool, not_overlooked, separate_majlis, barbecue, play_area, games_room, wifi, kitchen, air_conditioning, parking]
  photos: [pool-1, terrace, living-room, bedroom-2]

- nameEn: Ras Al Hadd Caravan
  nameAr: كرفان رأس الحد
  type: caravan
  ownerIndex: 3
  description: >-
    كرفان مكيّف على رمال رأس الحد، حيث تشرق الشمس أولًا. مناسب لأسرة صغيرة تود زيارة محمية السلاحف
    ليلًا.
  descriptionEn: >-
    An air-conditioned caravan on the sand at Ras Al Hadd, where the sun rises first. It suits a
    small family planning a night visit to the turtle reserve.
  wilayat: sur
  lat: 22.523
  lng: 59.775
  capacity: 4
  bedroomCount: 1
  bathroomCount: 1
  priceWeekday: 31000
  priceWeekend: 37000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [sea_view, beach_access, fire_pit, barbecue, kitchen, air_conditioning, parking]
  photos: [caravan-1, caravan-3, bedroom-2]

- nameEn: Mutrah Corniche Apartments
  nameAr: شقق كورنيش مطرح
  type: hotel_apartment
  ownerIndex: 4
  description: >-
    شقة من غرفتين بشرفة على الميناء، وسوق مطرح على بعد خطوات. فيها مصعد وموقف خاص، وتُنظَّف يوميًا.
  descriptionEn: >-
    A two-bedroom apartment with a balcony over the harbour, steps from Mutrah souq. It has a lift,
    a private parking space and daily cleaning.
  wilayat: mutrah
  lat: 23.6215
  lng: 58.562
  capacity: 5
  bedroomCount: 2
  bathroomCount: 2
  priceWeekday: 32000
  priceWeekend: 38000
  licenceNumber: L2403799
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [sea_view, wifi, kitchen, air_conditioning, parking, step_free_access]
  photos: [apartment-1, living-room, bedroom-2]

- nameEn: Lime Grove Farm
  nameAr: مزرعة الليمون
  type: farm
  ownerIndex: 5
  description: >-
    بساتين ليمون ومانجو، وحظيرة صغيرة يحبها الأطفال. الجلسات مظللة، والمكان يتسع للّمّات الكبيرة.
  descriptionEn: >-
    Lime and mango orchards, with a small animal pen that children love. The seating is shaded, and
    there is room for a big gathering.
  wilayat: saham
  lat: 24.15
  lng: 56.87
  capacity: 25
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 30000
  priceWeekend: 45000
  dayUsePriceWeekday: 18000
  dayUsePriceWeekend: 28000
  partiesAllowed: true
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [private_pool, garden, play_area, football_pitch, barbecue, majlis, kitchen, parking]
  photos: [farm-2, farm-4, terrace, majlis]

- nameEn: Dibba Bay Resort
  nameAr: منتجع خليج دبا
  type: resort
  ownerIndex: 1
  description: >-
    شاليهات على الرمل بين الجبل والبحر، لكل منها مسبح صغير. الإفطار وقوارب التجديف ضمن السعر.
  descriptionEn: >-
    Chalets on the sand between the mountains and the sea, each with a plunge pool. Breakfast and
    kayaks are included.
  wilayat: dibba
  lat: 25.662
  lng: 56.265
  capacity: 6
  bedroomCount: 2
  bathroomCount: 2
  priceWeekday: 95000
  priceWeekend: 125000
  securityDeposit: 50000
  licenceNumber: L2404621
  bookingMode: instant
  cancelPolicy: strict
  amenities: [private_pool, sea_view, beach_access, mountain_view, catering, wifi, air_conditioning, parking]
  photos: [resort-2, resort-1, bedroom-1, living-room]

- nameEn: Sohar Breeze Rest House
  nameAr: استراحة نسيم صحار
  type: rest_house
  ownerIndex: 5
  description: >-
    استراحة حديثة من طابق واحد بلا درج، قريبة من كورنيش صحار. المسبح مدفّأ في الشتاء، والمطبخ كامل
    التجهيز.
  descriptionEn: >-
    A modern single-storey rest house with no steps, close to Sohar corniche. The pool is heated in
    winter and the kitchen is fully equipped.
  wilayat: sohar
  lat: 24.375
  lng: 56.705
  capacity: 14
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 38000
  priceWeekend: 55000
  dayUsePriceWeekday: 25000
  dayUsePriceWeekend: 35000
  familiesOnly: true
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [private_pool, children_pool, not_overlooked, barbecue, majlis, wifi, kitchen, air_conditioning, parking, step_free_access]
  photos: [pool-3, living-room, terrace, bedroom-1]

- nameEn: Bait Al Manzafah
  nameAr: بيت المنزفة
  type: manor
  ownerIndex: 3
  description: >-
    دار تجار قديمة في حارة المنزفة، بأبواب خشبية محفورة وفناء تظلله سدرة. نقدّم إفطارًا عمانيًا كل
    صباح.
  descriptionEn: >-
    An old merchant's house in the Al Manzafah quarter, with carved doors and a shaded courtyard. We
    serve an Omani breakfast every morning.
  wilayat: ibra
  lat: 22.682
  lng: 58.545
  capacity: 12
  bedroomCount: 5
  bathroomCount: 4
  priceWeekday: 48000
  priceWeekend: 62000
  familiesOnly: true
  bookingMode: request
  cancelPolicy: moderate
  amenities: [majlis, separate_majlis, garden, catering, wifi, air_conditioning, parking]
  photos: [manor-2, majlis, bedroom-1]

- nameEn: Al Mouj Yacht
  nameAr: يخت الموج
  type: yacht
  ownerIndex: 4
  description: >-
    يخت بطول 52 قدمًا ينطلق من مرسى الموج إلى جزر الديمانيات. يشمل السعر الطاقم والوقود ومعدات
    السباحة.
  descriptionEn: >-
    A 52-foot yacht that leaves Al Mouj marina for the Daymaniyat Islands. The price includes crew,
    fuel and swimming gear.
  wilayat: seeb
  lat: 23.6435
  lng: 58.2645
  capacity: 8
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 220000
  priceWeekend: 280000
  dayUsePriceWeekday: 150000
  dayUsePriceWeekend: 180000
  partiesAllowed: true
  securityDeposit: 100000
  licenceNumber: L2405854
  bookingMode: request
  cancelPolicy: strict
  amenities: [sea_view, sound_system, catering, kitchen, wifi, air_conditioning]
  photos: [yacht-1, yacht-2, bedroom-2]

- nameEn: Empty Quarter Camp
  nameAr: مخيم الربع الخالي
  type: camp
  ownerIndex: 2
  description: >-
    مخيم صغير على أطراف الربع الخالي بعد موقع الشصر الأثري. لا شبكة ولا ضجيج، بل كثبان عالية وقهوة
    على النار.
  descriptionEn: >-
    A small camp on the edge of the Empty Quarter, beyond the ruins at Shisr. No signal and no
    noise, only tall dunes and coffee on the fire.
  wilayat: thumrait
  lat: 18.26
  lng: 53.65
  capacity: 12
  bedroomCount: 4
  bathroomCount: 2
  priceWeekday: 42000
  priceWeekend: 52000
  bookingMode: request
  cancelPolicy: moderate
  amenities: [fire_pit, catering, majlis, barbecue, parking]
  photos: [camp-2, camp, bedroom-1]

- nameEn: Buraimi Oasis Rest House
  nameAr: استراحة واحة البريمي
  type: rest_house
  ownerIndex: 5
  description: >-
    مسبح داخلي للصيف وآخر خارجي للشتاء، وغرفة ألعاب فيها بلياردو وتنس طاولة. الأسوار عالية والمواقف
    داخلية.
  descriptionEn: >-
    An indoor pool for summer, an outdoor one for winter, and a games room with billiards and table
    tennis. The walls are high and parking is inside.
  wilayat: al_buraimi
  lat: 24.275
  lng: 55.835
  capacity: 16
  bedroomCount: 4
  bathroomCount: 3
  priceWeekday: 42000
  priceWeekend: 60000
  thursdayIsWeekend: true
  securityDeposit: 20000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, indoor_pool, not_overlooked, separate_majlis, barbecue, games_room, wifi, kitchen, air_conditioning, parking]
  photos: [pool-4, majlis, terrace, bedroom-2]

- nameEn: Al Luban Hall
  nameAr: قاعة اللبان
  type: wedding_hall
  ownerIndex: 2
  description: >-
    قاعة فسيحة وحديقة في صلالة بمدخلين منفصلين ومواقف لمئتي سيارة. نجهّز الكوشة والورد على ذوقكم.
  descriptionEn: >-
    A spacious hall and garden pavilion in Salalah, with two separate entrances and parking for 200 cars.
    We dress the stage and flowers to your taste.
  wilayat: salalah
  lat: 17.035
  lng: 54.11
  capacity: 600
  bathroomCount: 10
  priceWeekday: 520000
  priceWeekend: 700000
  partiesAllowed: true
  securityDeposit: 150000
  licenceNumber: L2407087
  bookingMode: request
  cancelPolicy: strict
  amenities: [bridal_suite, catering, sound_system, separate_majlis, prayer_room, air_conditioning, parking, step_free_access]
  photos: [hall-3, hall, majlis]

- nameEn: Jabal Terraces Resort
  nameAr: منتجع شرفات الجبل
  type: resort
  ownerIndex: 0
  description: >-
    أجنحة حجرية على حافة الوادي، على ارتفاع ألفي متر، تطل على مدرجات الورد والرمان. يلزم الصعود
    بسيارة دفع رباعي.
  descriptionEn: >-
    Stone suites on the canyon rim, 2,000 metres up, above the rose and pomegranate terraces. The
    climb needs a four-wheel drive.
  wilayat: al_jabal_al_akhdar
  lat: 23.072
  lng: 57.662
  capacity: 6
  bedroomCount: 2
  bathroomCount: 2
  priceWeekday: 110000
  priceWeekend: 140000
  licenceNumber: L2407498
  bookingMode: instant
  cancelPolicy: strict
  amenities: [mountain_view, private_pool, fire_pit, garden, catering, wifi, parking]
  photos: [resort-3, bedroom-1, terrace, living-room]

- nameEn: Duqm Beach Caravan
  nameAr: كرفان شاطئ الدقم
  type: caravan
  ownerIndex: 2
  description: >-
    محطة مريحة في منتصف الطريق إلى صلالة، على شاطئ هادئ قرب حديقة الصخور. الكهرباء والماء متوفران
    على مدار اليوم.
  descriptionEn: >-
    A comfortable stop halfway to Salalah, on a quiet beach near the rock garden. Power and water
    run around the clock.
  wilayat: duqm
  lat: 19.61
  lng: 57.69
  capacity: 5
  bedroomCount: 1
  bathroomCount: 1
  priceWeekday: 24000
  priceWeekend: 32000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [sea_view, beach_access, barbecue, fire_pit, kitchen, air_conditioning, parking]
  photos: [caravan-2, caravan-1, bedroom-2]

- nameEn: Al Numan Farm
  nameAr: مزرعة النعمان
  type: farm
  ownerIndex: 4
  description: >-
    خمسة أفدنة من النخيل والمسطحات الخضراء على بعد أربعين دقيقة من مسقط. فيها ملعب مضاء وتنور للشواء
    العماني.
  descriptionEn: >-
    Five acres of palms and lawns, forty minutes from Muscat. There is a floodlit pitch and a pit
    for Omani shuwa.
  wilayat: barka
  lat: 23.665
  lng: 57.86
  capacity: 30
  bedroomCount: 4
  bathroomCount: 4
  priceWeekday: 45000
  priceWeekend: 70000
  dayUsePriceWeekday: 30000
  dayUsePriceWeekend: 45000
  thursdayIsWeekend: true
  partiesAllowed: true
  securityDeposit: 30000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, children_pool, football_pitch, play_area, garden, separate_majlis, barbecue, kitchen, air_conditioning, parking, prayer_room]
  photos: [farm, farm-2, pool-1, terrace]

- nameEn: Al Haffa Suites
  nameAr: أجنحة الحافة
  type: hotel_apartment
  ownerIndex: 2
  description: >-
    أجنحة عائلية بين مزارع النارجيل وشاطئ الحافة. سوق اللبان ومتنزه البليد على مسافة مشي.
  descriptionEn: >-
    Family suites between the coconut groves and Al Haffa beach. The frankincense souq and Al Baleed
    park are within walking distance.
  wilayat: salalah
  lat: 17.005
  lng: 54.105
  capacity: 6
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 35000
  priceWeekend: 41000
  familiesOnly: true
  licenceNumber: L2408731
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [sea_view, beach_access, wifi, kitchen, air_conditioning, parking, step_free_access]
  photos: [apartment-2, living-room, bedroom-1]

- nameEn: Ain Al Kasfah Rest House
  nameAr: استراحة عين الكسفة
  type: rest_house
  ownerIndex: 5
  description: >-
    استراحة هادئة بين النخيل قرب العين الحارة وقلعة الرستاق، تناسب أسرة أو أسرتين.
  descriptionEn: >-
    A quiet rest house among the palms, near the hot spring and Rustaq fort. It suits one or two
    families.
  wilayat: al_rustaq
  lat: 23.395
  lng: 57.412
  capacity: 10
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 26000
  priceWeekend: 40000
  dayUsePriceWeekday: 18000
  dayUsePriceWeekend: 25000
  familiesOnly: true
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [private_pool, mountain_view, garden, barbecue, majlis, kitchen, air_conditioning, parking]
  photos: [pool-5, majlis, bedroom-1]

- nameEn: Bait Al Sulaif
  nameAr: بيت السليف
  type: manor
  ownerIndex: 5
  description: >-
    بيت بأقواس وفناء واسع قبالة حصن السليف. منطلق جيد لزيارة مدافن بات الأثرية.
  descriptionEn: >-
    An arcaded house with a wide courtyard, facing Al Sulaif fort. It is a good base for the ancient
    tombs at Bat.
  wilayat: ibri
  lat: 23.205
  lng: 56.53
  capacity: 14
  bedroomCount: 5
  bathroomCount: 3
  priceWeekday: 36000
  priceWeekend: 48000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [majlis, separate_majlis, garden, barbecue, kitchen, air_conditioning, parking]
  photos: [manor-3, majlis, bedroom-2]

- nameEn: Jabal Shams Camp
  nameAr: مخيم جبل شمس
  type: camp
  ownerIndex: 0
  description: >-
    خيام مدفّأة على بعد خطوات من مسار الشرفة. الليل بارد حتى في الصيف، والبطانيات والحطب علينا.
  descriptionEn: >-
    Heated tents a few steps from the Balcony Walk. Nights are cold even in summer; blankets and
    firewood are on us.
  wilayat: al_hamra
  lat: 23.1935
  lng: 57.2007
  capacity: 8
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 34000
  priceWeekend: 44000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [mountain_view, fire_pit, barbecue, catering, parking]
  photos: [camp-3, camp, terrace]

- nameEn: Al Ashkharah Chalet
  nameAr: شاليه الأشخرة
  type: rest_house
  ownerIndex: 3
  description: >-
    شاليه يفتح بابه على البحر، وجوّه معتدل حين يشتد الحر في المدن. يصل الصيادون بصيدهم إلى الشاطئ كل
    صباح.
  descriptionEn: >-
    A chalet that opens onto the sea and stays mild when the cities swelter. The fishermen land
    their catch on the beach every morning.
  wilayat: jaalan_bani_bu_ali
  lat: 21.855
  lng: 59.565
  capacity: 12
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 45000
  priceWeekend: 65000
  securityDeposit: 20000
  licenceNumber: L2410375
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, sea_view, beach_access, barbecue, play_area, wifi, kitchen, air_conditioning, parking]
  photos: [pool-6, resort-1, living-room, bedroom-2]

- nameEn: Wadi Dhank Farm
  nameAr: مزرعة وادي ضنك
  type: farm
  ownerIndex: 5
  description: >-
    مزرعة بسيطة على ضفة الوادي، فيها عريش للقيلولة وحوض يملؤه الفلج. الرطب من نخيلنا في موسم القيظ.
  descriptionEn: >-
    A simple farm on the wadi bank, with a palm shelter for naps and a basin filled by the falaj. In
    summer the dates come from our own palms.
  wilayat: dhank
  lat: 23.555
  lng: 56.265
  capacity: 15
  bedroomCount: 2
  bathroomCount: 2
  priceWeekday: 20000
  priceWeekend: 30000
  dayUsePriceWeekday: 12000
  dayUsePriceWeekend: 18000
  familiesOnly: true
  bookingMode: request
  cancelPolicy: flexible
  amenities: [garden, mountain_view, barbecue, majlis, play_area, kitchen, parking]
  photos: [farm-3, farm-2, majlis]

- nameEn: Majan Hall
  nameAr: قاعة مجان
  type: wedding_hall
  ownerIndex: 5
  description: >-
    قاعة متوسطة للأعراس وعقد القران وحفلات التخرج. يمكنكم إحضار ضيافتكم أو الاختيار من قوائمنا.
  descriptionEn: >-
    A mid-sized hall for weddings, engagements and graduations. Bring your own caterer or choose
    from our menus.
  wilayat: sohar
  lat: 24.335
  lng: 56.725
  capacity: 300
  bathroomCount: 6
  priceWeekday: 280000
  priceWeekend: 380000
  partiesAllowed: true
  securityDeposit: 80000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [bridal_suite, sound_system, catering, prayer_room, air_conditioning, parking, step_free_access]
  photos: [hall-2, hall-3, majlis]

- nameEn: Masirah Island Resort
  nameAr: منتجع مصيرة
  type: resort
  ownerIndex: 3
  description: >-
    أكواخ على شاطئ أبيض تعشش فيه السلاحف. نحجز لكم العبّارة من شنّة ونستقبلكم في الميناء.
  descriptionEn: >-
    Cabins on a white beach where turtles nest. We book your ferry from Shannah and meet you at the
    port.
  wilayat: masirah
  lat: 20.63
  lng: 58.875
  capacity: 4
  bedroomCount: 1
  bathroomCount: 1
  priceWeekday: 50000
  priceWeekend: 62000
  licenceNumber: L2411608
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [sea_view, beach_access, children_pool, catering, wifi, air_conditioning, parking]
  photos: [resort-1, resort-2, bedroom-1]

- nameEn: Sifah Rest House
  nameAr: استراحة السيفة
  type: rest_house
  ownerIndex: 4
  description: >-
    فيلا بين الجبل والبحر على بعد ساعة من مسقط، بمسبح يطل على الخليج وجلسة على السطح.
  descriptionEn: >-
    A villa between the mountains and the sea, an hour from Muscat, with a pool above the bay and
    seating on the roof.
  wilayat: muscat
  lat: 23.425
  lng: 58.778
  capacity: 10
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 70000
  priceWeekend: 95000
  familiesOnly: true
  securityDeposit: 40000
  licenceNumber: L2412019
  bookingMode: request
  cancelPolicy: strict
  amenities: [private_pool, sea_view, mountain_view, not_overlooked, barbecue, wifi, kitchen, air_conditioning, parking]
  photos: [pool-2, resort-2, living-room, bedroom-1]

- nameEn: Mahdah Hills Caravan
  nameAr: كرفان تلال محضة
  type: caravan
  ownerIndex: 5
  description: >-
    كرفان بمظلة وموقد بين أشجار السمر، لمن يحب البر دون عناء نصب الخيام. تصل إليه السيارات الصغيرة.
  descriptionEn: >-
    A caravan with an awning and a fire pit among the acacias, for those who love the outdoors but
    not pitching tents. Any car can reach it.
  wilayat: mahdah
  lat: 24.41
  lng: 55.99
  capacity: 4
  bedroomCount: 1
  bathroomCount: 1
  priceWeekday: 16000
  priceWeekend: 22000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [mountain_view, fire_pit, barbecue, kitchen, air_conditioning, parking]
  photos: [caravan-3, caravan-2, bedroom-2]

- nameEn: Khasab Marina Apartments
  nameAr: شقق مرسى خصب
  type: hotel_apartment
  ownerIndex: 1
  description: >-
    شقة مشرقة قرب مرسى العبّارات وقلعة خصب، تناسب المبيت قبل رحلة الأخوار أو بعدها.
  descriptionEn: >-
    A bright apartment near the ferry terminal and Khasab castle, handy for the night before or
    after a trip into the fjords.
  wilayat: khasab
  lat: 26.19
  lng: 56.243
  capacity: 4
  bedroomCount: 1
  bathroomCount: 1
  priceWeekday: 27000
  priceWeekend: 35000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [mountain_view, wifi, kitchen, air_conditioning, parking]
  photos: [living-room, apartment-1, bedroom-2]

- nameEn: Khor Al Batah Yacht
  nameAr: يخت خور البطح
  type: yacht
  ownerIndex: 3
  description: >-
    نبحر من أمام منارة العيجة بمحاذاة الساحل، ونرسو للمبيت في خليج هادئ. معدات الصيد متوفرة.
  descriptionEn: >-
    We sail along the coast from Al Ayjah lighthouse and anchor for the night in a quiet bay.
    Fishing gear is provided.
  wilayat: sur
  lat: 22.576
  lng: 59.538
  capacity: 6
  bedroomCount: 2
  bathroomCount: 1
  priceWeekday: 140000
  priceWeekend: 170000
  dayUsePriceWeekday: 90000
  dayUsePriceWeekend: 110000
  bookingMode: request
  cancelPolicy: moderate
  amenities: [sea_view, catering, kitchen, air_conditioning]
  photos: [yacht-2, dhow, bedroom-2]

- nameEn: Bait Al Misfah
  nameAr: بيت المسفاة
  type: manor
  ownerIndex: 0
  description: >-
    بيت حجري معلّق فوق مدرجات مسفاة العبريين. الوصول مشيًا عبر أزقة القرية، ونحن نحمل الحقائب.
  descriptionEn: >-
    A stone house perched above the terraces of Misfat Al Abriyeen. You arrive on foot through the
    village lanes, and we carry the bags.
  wilayat: al_hamra
  lat: 23.14
  lng: 57.31
  capacity: 8
  bedroomCount: 4
  bathroomCount: 3
  priceWeekday: 44000
  priceWeekend: 58000
  familiesOnly: true
  licenceNumber: L2413663
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [mountain_view, majlis, garden, catering, wifi, air_conditioning]
  photos: [manor-1, majlis, bedroom-1, farm]

- nameEn: Coconut Farm
  nameAr: مزرعة النارجيل
  type: farm
  ownerIndex: 2
  description: >-
    بيت وسط أشجار النارجيل والموز والفافاي في الدهاريز. نستقبلكم بجوز الهند الطازج.
  descriptionEn: >-
    A house among the coconut, banana and papaya trees of Dahariz. We welcome you with fresh
    coconuts.
  wilayat: salalah
  lat: 17.022
  lng: 54.16
  capacity: 18
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 40000
  priceWeekend: 55000
  dayUsePriceWeekday: 22000
  dayUsePriceWeekend: 32000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [garden, private_pool, play_area, barbecue, majlis, kitchen, air_conditioning, parking]
  photos: [farm-4, salalah, terrace, bedroom-2]

- nameEn: Barr Al Hikman Camp
  nameAr: مخيم بر الحكمان
  type: camp
  ownerIndex: 3
  description: >-
    مخيم على بحيرة ضحلة فيروزية يقصدها هواة التزلج الشراعي، وتشتّي فيها أسراب الفلامنجو.
  descriptionEn: >-
    A camp on a shallow turquoise lagoon that draws kitesurfers, and where flamingos spend the
    winter.
  wilayat: mahout
  lat: 20.68
  lng: 58.35
  capacity: 10
  bedroomCount: 3
  bathroomCount: 2
  priceWeekday: 25000
  priceWeekend: 33000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [sea_view, beach_access, fire_pit, barbecue, catering]
  photos: [camp-2, caravan-1, camp]

- nameEn: Nakhal Rest House
  nameAr: استراحة نخل
  type: rest_house
  ownerIndex: 5
  description: >-
    خمس غرف ومجلسان تكفي العائلة الكبيرة، على طريق عين الثوارة. تُرى القلعة من حافة المسبح.
  descriptionEn: >-
    Five bedrooms and two majlis rooms for the extended family, on the road to Ain Al Thawarah. You
    can see the fort from the edge of the pool.
  wilayat: nakhal
  lat: 23.388
  lng: 57.828
  capacity: 20
  bedroomCount: 5
  bathroomCount: 4
  priceWeekday: 48000
  priceWeekend: 72000
  dayUsePriceWeekday: 30000
  dayUsePriceWeekend: 45000
  thursdayIsWeekend: true
  partiesAllowed: true
  securityDeposit: 30000
  bookingMode: instant
  cancelPolicy: moderate
  amenities: [private_pool, children_pool, not_overlooked, separate_majlis, football_pitch, barbecue, mountain_view, wifi, kitchen, air_conditioning, parking, prayer_room]
  photos: [pool-4, pool-5, majlis, terrace]

- nameEn: Nizwa Suites
  nameAr: أجنحة نزوى
  type: hotel_apartment
  ownerIndex: 0
  description: >-
    أجنحة جديدة على بعد دقائق من سوق الجمعة، ومنطلق مريح إلى الجبل الأخضر وجبل شمس.
  descriptionEn: >-
    New suites minutes from the Friday market, and an easy base for Jabal Akhdar and Jabal Shams.
  wilayat: nizwa
  lat: 22.915
  lng: 57.538
  capacity: 4
  bedroomCount: 2
  bathroomCount: 1
  priceWeekday: 24000
  priceWeekend: 29000
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [mountain_view, wifi, kitchen, air_conditioning, parking, step_free_access]
  photos: [apartment-2, living-room, bedroom-1]

- nameEn: Al Dhahirah Hall
  nameAr: قاعة الظاهرة
  type: wedding_hall
  ownerIndex: 5
  description: >-
    قاعة للنساء ومجلس كبير للرجال في مبنى واحد، بينهما مطبخ تحضيري. الطاولات والكراسي ضمن السعر.
  descriptionEn: >-
    A women's hall and a large men's majlis in one building, with a preparation kitchen between
    them. Tables and chairs are included.
  wilayat: ibri
  lat: 23.238
  lng: 56.505
  capacity: 350
  bathroomCount: 6
  priceWeekday: 240000
  priceWeekend: 320000
  partiesAllowed: true
  securityDeposit: 60000
  bookingMode: request
  cancelPolicy: moderate
  amenities: [bridal_suite, separate_majlis, sound_system, prayer_room, air_conditioning, parking]
  photos: [hall, hall-2, majlis]

- nameEn: Al Rumais Farm
  nameAr: مزرعة الرميس
  type: farm
  ownerIndex: 4
  description: >-
    أقرب مزرعة إلى مسقط لطلعة سريعة، فيها خيول صغيرة للأطفال وممرات ممهّدة لكبار السن.
  descriptionEn: >-
    The closest farm to Muscat for a quick outing, with ponies for the children and level paths for
    grandparents.
  wilayat: barka
  lat: 23.672
  lng: 57.985
  capacity: 22
  bedroomCount: 3
  bathroomCount: 3
  priceWeekday: 32000
  priceWeekend: 48000
  dayUsePriceWeekday: 20000
  dayUsePriceWeekend: 30000
  familiesOnly: true
  bookingMode: instant
  cancelPolicy: flexible
  amenities: [private_pool, garden, play_area, barbecue, majlis, not_overlooked, kitchen, air_conditioning, parking, step_free_access]
  photos: [farm-2, farm-4, pool-3, majlis]
