# Sample accounts. The first owner and the first guest are the test logins.
owners:
  - { displayName: Salim Al Abri, phone: '+96899000001', locale: en }
  - { displayName: Rashid Al Shehhi, phone: '+96899000002', locale: en }
  - { displayName: سعيد المعشني, phone: '+96899000003', locale: ar }
  - { displayName: حمود الحجري, phone: '+96899000004', locale: ar }
  - { displayName: Muna Al Zadjali, phone: '+96899000005', locale: en }
  - { displayName: ناصر المقبالي, phone: '+96899000006', locale: ar }
guests:
  - { displayName: Maryam Al Harthi, phone: '+96892123456', locale: en }
  - { displayName: Ahmed Al Balushi, phone: '+96892000001', locale: en }
  - { displayName: نور الكندية, phone: '+96892000002', locale: ar }
  - { displayName: Khalid Al Rawahi, phone: '+96892000003', locale: en }
  - { displayName: عائشة الهنائية, phone: '+96892000004', locale: ar }
  - { displayName: Yusuf Al Lawati, phone: '+96892000005', locale: en }
  - { displayName: حمد السيابي, phone: '+96892000006', locale: ar }
  - { displayName: Priya Nair, phone: '+96892000007', locale: en }
  - { displayName: شيخة المعمرية, phone: '+96892000008', locale: ar }
  - { displayName: Laila Al Farsi, phone: '+96892000009', locale: en }
  - { displayName: مازن البوسعيدي, phone: '+96892000010', locale: ar }
