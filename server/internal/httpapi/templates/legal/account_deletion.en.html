{{define "text"}}
<p class="secondary">Deletion takes effect at once and can’t be undone. You can register again later with the same number, as a new account.</p>

<h2>How to delete it</h2>
<ol>
  <li>Open Areesh and sign in.</li>
  <li>In the Account tab, choose Delete account.</li>
  <li>Type DELETE to confirm.</li>
</ol>

<h2>Before you do</h2>
<ul>
  <li>Confirmed bookings, as a guest or an owner, must be over or cancelled first.</li>
  <li>Unpaid bookings and open requests end, and your listings are unpublished.</li>
  <li>We still pay any money we owe you. We keep your bank details until the last transfer, then erase them.</li>
</ul>

<h2>What we erase</h2>
<p>Your name and mobile number, sign-ins and passkeys, favourites and date alerts, notifications, booking notes, the text of your tickets and of the chat messages you sent, your listing photos and your bank details.</p>

<h2>What stays</h2>
<ul>
  <li>Your reviews, under the name “Former guest”.</li>
  <li>Records of bookings, payments and payouts, with the description of the property, but without your name or number.</li>
  <li>Copies of tickets already emailed to our support team, which you can ask us to remove.</li>
  <li>Backups, until they expire.</li>
</ul>

<h2>Help</h2>
<p>If you can’t use the app, write to us and we’ll help:</p>
{{end}}
