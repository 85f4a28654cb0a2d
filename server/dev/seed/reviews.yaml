# Sample reviews. A listing takes those of its type first. Each list alternates between English
# and Arabic, as the guests in users.yaml do.
byType:
  rest_house:
    - { stars: 5, text: The pool was spotless and completely private. The children did not want to leave. }
    - { stars: 5, text: استراحة نظيفة وخصوصيتها تامة، والمجلس وسع العائلة كلها. }
  farm:
    - { stars: 5, text: Breakfast under the trees was the best part. Plenty of room for three families. }
    - { stars: 5, text: خضرة وهدوء وهواء عليل، والأطفال قضوا يومهم كله في الخارج. }
  resort:
    - { stars: 5, text: The view is even better than in the photos. We stayed an extra hour just for the sunset. }
    - { stars: 5, text: إطلالة لا تُنسى وخدمة راقية، والإفطار متنوع وطازج. }
  camp:
    - { stars: 5, text: We have never seen so many stars. The tents were warm and dinner was generous. }
    - { stars: 5, text: سهرة حول النار وقهوة عمانية وشروق يستحق الاستيقاظ مبكرًا. }
  manor:
    - { stars: 5, text: Restored with real care. My father said it felt like the house he grew up in. }
    - { stars: 5, text: بيت يعيدك إلى أيام الأجداد، وفيه كل وسائل الراحة. }
  hotel_apartment:
    - { stars: 5, text: Clean and quiet with comfortable beds. Checking in took two minutes. }
    - { stars: 4, text: شقة مرتبة وموقعها قريب من كل شيء، لكن المطبخ صغير. }
  yacht:
    - { stars: 5, text: Dolphins followed us for half an hour. The crew looked after everyone. }
    - { stars: 5, text: رحلة رائعة وطاقم متمكن، والسمك المشوي على المتن لا يُفوَّت. }
  caravan:
    - { stars: 5, text: Small but it has everything. Waking up out there was wonderful. }
    - { stars: 4, text: تجربة جميلة وسعر مناسب، والمكان يكفي أسرة صغيرة. }
  wedding_hall:
    - { stars: 5, text: The stage and lighting were beautiful and the team kept the evening on time. }
    - { stars: 5, text: قاعة فخمة وتنظيم دقيق، وكل الضيوف أثنوا على الضيافة. }
general:
  - { stars: 4, text: Very good overall. The last turn is easy to miss after dark so follow the pin. }
  - { stars: 5, text: المكان مطابق للصور تمامًا، والمالك متعاون ويرد بسرعة. }
  - { stars: 5, text: We were welcomed with coffee and dates. Everything was ready when we arrived. }
  - { stars: 5, text: هذه زيارتنا الثانية ولن تكون الأخيرة. بارك الله فيكم. }
  - { stars: 3, text: A lovely place but we had to wait half an hour for the keys. }
  - { stars: 5, text: نظافة ممتازة واستقبال كريم، ويستحق كل ريال. }
  - { stars: 5, text: Booking was easy and the owner answered every question the same day. }
  - { stars: 5, text: قضينا وقتًا جميلًا، والوالدة ارتاحت في المكان كثيرًا. }
