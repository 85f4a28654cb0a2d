<!doctype html>
<html lang="{{.Text.Language}}" dir="{{.Text.Direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Text.Title}} · {{.Text.Merchant}}</title>
<style>
  :root {
    --primary: #035df9; --text: #111827; --secondary: #5b6472; --border: #e5e7eb; --surface: #f8fafc;
    --success: #15803d; --success-tint: #f0fdf4; --warning: #b45309; --warning-tint: #fffbeb;
    --danger: #b91c1c; --danger-tint: #fef2f2; --start-edge: left; --end-edge: right;
  }
  :root[dir="rtl"] { --start-edge: right; --end-edge: left; }
  * { box-sizing: border-box; margin: 0; }
  body { color: var(--text); font: 16px/1.5 "IBM Plex Sans Arabic", system-ui, sans-serif; }
  main { display: grid; gap: 20px; max-width: 440px; margin: auto; padding: 16px 20px 32px; }
  button, input { font: inherit; color: inherit; }
  button { cursor: pointer; }
  button:active, a:active { opacity: .75; }
  h1 { flex: 1; font-size: 18px; }
  h2 { font-size: 16px; }
  header { display: flex; align-items: center; gap: 8px; min-height: 44px; }
  .icon { width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
  .badge { padding: 2px 10px; border-radius: 99px; font-size: 13px; font-weight: 600; white-space: nowrap; }
  .success { color: var(--success); background: var(--success-tint); }
  .warning { color: var(--warning); background: var(--warning-tint); }
  .danger { color: var(--danger); background: var(--danger-tint); }
  .hint { color: var(--secondary); font-size: 14px; }
  .summary {
    padding: 20px; border-radius: 20px; color: #fff;
    background: radial-gradient(circle at var(--end-edge) top, #ffffff1f 96px, transparent 97px),
      radial-gradient(circle at var(--end-edge) top, #ffffff14 156px, transparent 157px), var(--primary);
  }
  .summary strong { display: block; font-size: 32px; line-height: 1.3; }
  .summary footer { display: flex; align-items: baseline; justify-content: space-between; margin-top: 12px; padding-top: 12px; border-top: 1px dashed #ffffff66; font-size: 14px; }
  form { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; }
  form > .wide { grid-column: 1 / -1; }
  label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
  input { width: 100%; height: 52px; padding: 0 16px; border: 1px solid #8b94a3; border-radius: 12px; text-align: var(--start-edge); font-variant-numeric: tabular-nums; }
  input:focus { outline: 2px solid var(--primary); outline-offset: -1px; }
  input[aria-invalid] { border-color: var(--danger); }
  [role="alert"] { margin-top: 4px; color: var(--danger); font-size: 14px; }
  .button, .link { display: flex; align-items: center; justify-content: center; gap: 8px; font-weight: 600; text-decoration: none; }
  .button { width: 100%; min-height: 52px; border: 0; border-radius: 99px; color: #fff; background: var(--primary); }
  .link { min-height: 44px; margin-block: -12px; color: var(--primary); }
  .test-cards { padding: 16px 16px 4px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
  .test-cards .hint { margin-bottom: 8px; }
  .test-cards button { display: flex; align-items: center; justify-content: space-between; width: 100%; min-height: 44px; padding: 0; border: 0; border-top: 1px solid var(--border); background: none; font-size: 15px; font-variant-numeric: tabular-nums; }
  .result { display: grid; justify-items: center; gap: 8px; padding: 24px 0 8px; text-align: center; text-wrap: balance; }
  .result .icon { width: 72px; height: 72px; padding: 18px; border-radius: 50%; }
  .result h2 { font-size: 20px; }
</style>
</head>
<body>
{{define "lock"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><rect x="4" y="10" width="16" height="11" rx="3"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/></svg>{{end}}
<main>
  <header>
    {{template "lock"}}
    <h1>{{.Text.Title}}</h1>
    <span class="badge warning">{{.Text.TestMode}}</span>
  </header>

  <section class="summary">
    {{.Text.AmountDue}}
    <strong>{{.Amount}}</strong>
    <footer><b>{{.Text.Merchant}}</b><span>{{.Text.Booking}} <b dir="ltr">{{.BookingRef}}</b></span></footer>
  </section>

  {{if eq .Status "pending"}}
  <form method="post" name="card">
    <div class="wide">
      <label for="cardNumber">{{.Text.CardNumber}}</label>
      <input id="cardNumber" name="cardNumber" value="{{.CardNumber}}" dir="ltr" inputmode="numeric" autocomplete="off" placeholder="0000 0000 0000 0000" required
        {{if .IsCardUnknown}}aria-invalid="true" aria-describedby="cardError"{{end}}>
      {{if .IsCardUnknown}}<p id="cardError" role="alert">{{.Text.UnknownCard}}</p>{{end}}
    </div>
    <div>
      <label for="expiry">{{.Text.Expiry}}</label>
      <input id="expiry" value="12 / 34" dir="ltr" inputmode="numeric" autocomplete="off">
    </div>
    <div>
      <label for="securityCode">{{.Text.SecurityCode}}</label>
      <input id="securityCode" value="123" dir="ltr" inputmode="numeric" autocomplete="off" maxlength="4">
    </div>
    <button class="button wide" type="submit">{{template "lock"}} {{.Text.Pay}} {{.Amount}}</button>
  </form>
  <a class="link" href="{{.ReturnURL}}">{{.Text.Return}}</a>

  <section class="test-cards">
    <h2>{{.Text.TestCards}}</h2>
    <p class="hint">{{.Text.TestCardsHint}}</p>
    <button type="button"><bdi dir="ltr">4242 4242 4242 4242</bdi><span class="badge success">{{.Text.Authorised}}</span></button>
    <button type="button"><bdi dir="ltr">4000 0000 0000 0002</bdi><span class="badge danger">{{.Text.Refused}}</span></button>
    <button type="button"><bdi dir="ltr">4000 0000 0000 9995</bdi><span class="badge danger">{{.Text.InsufficientFunds}}</span></button>
    <button type="button"><bdi dir="ltr">4000 0000 0000 0069</bdi><span class="badge danger">{{.Text.Expired}}</span></button>
  </section>
  <script>
    for (const button of document.querySelectorAll(".test-cards button")) {
      button.addEventListener("click", () => {
        document.forms.card.cardNumber.value = button.querySelector("bdi").textContent;
        window.scrollTo({ top: 0 });
      });
    }
  </script>
  {{else}}
  <section class="result">
    {{if eq .Status "authorised"}}
    <svg class="icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 13 5 5 9-11"/></svg>
    <h2>{{.Text.PaidTitle}}</h2>
    {{else}}
    <svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
    <h2>{{.Text.ClosedTitle}}</h2>
    <p class="hint">{{.Text.ClosedHint}}</p>
    {{end}}
  </section>
  <a class="button" href="{{.ReturnURL}}">{{.Text.Return}}</a>
  {{end}}
</main>
</body>
</html>
