{{define "text"}}
<p class="secondary">Areesh keeps what it needs to run your bookings. We show no adverts and we don’t sell your data.</p>

<h2>What we keep</h2>
<ul>
  <li><strong>Your account:</strong> mobile number, display name, language, notification choices and the public keys of your passkeys.</li>
  <li><strong>Your activity:</strong> bookings and their notes, payment and refund amounts, favourites, date alerts, chats, reviews and support tickets.</li>
  <li><strong>If you list a property:</strong> its details, location and photos, the bookings you enter yourself, your payouts and your bank details. We encrypt your IBAN and remove location data from photos.</li>
  <li><strong>Your phone:</strong> a notification token, if you allow notifications. We hold your internet address for up to an hour to limit abuse.</li>
</ul>

<h2>What we don’t keep</h2>
<ul>
  <li>Card details. You enter them on the payment provider’s page, and they never reach us.</li>
  <li>Your location. If you allow it, we use it to sort places by distance and to centre the map.</li>
</ul>

<h2>Who sees it</h2>
<ul>
  <li>Everyone sees your display name beside your reviews and listings.</li>
  <li>A guest and an owner see each other’s names and messages. They see each other’s mobile numbers only while a booking is confirmed.</li>
  <li>Our support team sees your tickets, and the bookings and payouts that it handles. Tickets also reach the team by email.</li>
  <li>Our providers get what their work needs: the payment provider gets the amount and the booking reference, the SMS provider your number and the message, Apple or Google your notifications, and the bank your transfer details. Notifications never include what you write in a chat.</li>
  <li>Maps are drawn by Mapbox, which receives your internet address and the area you view, under its own privacy policy.</li>
</ul>

<h2>Your choices</h2>
<p>In the Account tab you can change your name and language, switch notifications off, download your data and delete your account.</p>

<h2>Contact</h2>
<p>Open a support ticket in the app, or write to us:</p>
{{end}}
