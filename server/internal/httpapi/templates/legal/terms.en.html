{{define "text"}}
<p class="secondary">Areesh brings guests and owners together and handles the payment. The owner provides the stay and is responsible for the listing. Prices are in Omani rials, and times are Oman time.</p>

<h2>Booking</h2>
<ul>
  <li>With instant booking, we hold your dates until the countdown on the payment screen ends.</li>
  <li>With a request, the owner has up to 24 hours to answer. The dates are held for payment once the owner approves.</li>
  <li>A booking is confirmed only when it’s paid. A payment that arrives after the hold has ended is refunded in full.</li>
  <li>Keep to the guest limit, the times and the house rules shown before you pay.</li>
</ul>

<h2>Price and payment</h2>
<ul>
  <li>You pay the price of the stay plus a 5% service fee.</li>
  <li>Pay for your booking only in the app. We can’t refund money sent in any other way.</li>
  <li>If the listing has a security deposit, you pay it to the owner on arrival. Areesh never charges or holds it.</li>
</ul>

<h2>If you cancel</h2>
<p>You can cancel until check-in, and the app shows your exact refund first. The service fee isn’t refunded. The price of the stay is refunded under the policy that applied when you booked:</p>
<ul>
  <li><strong>Flexible:</strong> in full up to 24 hours before check-in, and nothing after that.</li>
  <li><strong>Moderate:</strong> in full up to 5 days before check-in, and 50% after that.</li>
  <li><strong>Strict:</strong> 50% up to 7 days before check-in, and nothing after that.</li>
</ul>

<h2>If the owner or Areesh cancels</h2>
<p>You get everything back, including the service fee. Refunds go to the card you paid with.</p>

<h2>For owners</h2>
<ul>
  <li>List only a property that you’re entitled to rent out, and keep its details and calendar accurate.</li>
  <li>You earn the price of the stay, less any part that was refunded. It becomes payable 24 hours after check-out, by transfer to your Omani bank account.</li>
  <li>We may suspend a misleading or unsafe listing. Its payouts pause while it’s suspended.</li>
</ul>

<h2>Reviews</h2>
<p>You can review a completed stay once, within 30 days of check-out. We may hide abusive reviews.</p>

<h2>Help and complaints</h2>
<p>Open a support ticket in the app, or write to us:</p>
{{end}}
