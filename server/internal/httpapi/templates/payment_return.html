{{define "head"}}
  <meta name="robots" content="noindex">
  <meta http-equiv="refresh" content="0; url={{.Data.AppLink}}">
  <style>
    main { padding-top: 3vh; text-align: center; text-wrap: balance; }
    .reference { margin: 24px 0; padding: 16px; border: 1px solid #e5e7eb; border-radius: 20px; background: #f8fafc; }
    .reference strong { display: block; color: #111827; font-size: 22px; letter-spacing: 2px; }
  </style>
{{end}}

{{define "content"}}
  <div aria-hidden="true">{{template "phone.svg"}}</div>
  <h1>{{.Title}}</h1>
  <p class="secondary">{{.Translate "payment.return.hint"}}</p>
  <p class="reference secondary">{{.Translate "payment.return.reference"}} <strong dir="ltr">{{.Data.BookingRef}}</strong></p>
  <a class="button" href="{{.Data.AppLink}}">{{.Translate "payment.return.action"}}</a>
{{end}}
