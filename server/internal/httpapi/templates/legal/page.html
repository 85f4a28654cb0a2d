{{define "head"}}
  <style>
    .language { margin: 0; margin-inline-start: auto; padding: 10px 18px; font-size: 14px; }
    nav { margin-top: 32px; padding: 0 16px; border: 1px solid #e5e7eb; border-radius: 20px; }
    nav a { display: block; padding: 14px 0; line-height: 24px; font-weight: 500; text-decoration: none; }
    nav a + a { border-top: 1px solid #e5e7eb; }
  </style>
{{end}}

{{define "headerAction"}}
  {{- if eq .Locale "ar"}}<a class="button tinted language" href="?lang=en" lang="en">English</a>
  {{- else}}<a class="button tinted language" href="?lang=ar" lang="ar">العربية</a>{{end}}
{{- end}}

{{define "content"}}
  <h1>{{.Title}}</h1>
  {{template "text"}}
  <a class="button tinted" href="mailto:{{.Data.SupportEmail}}" dir="ltr">{{.Data.SupportEmail}}</a>
  <nav>
    <a href="/terms?lang={{.Locale}}">{{.Translate "legal.terms"}}</a>
    <a href="/privacy?lang={{.Locale}}">{{.Translate "legal.privacy"}}</a>
    <a href="/account-deletion?lang={{.Locale}}">{{.Translate "legal.account_deletion"}}</a>
  </nav>
{{end}}
