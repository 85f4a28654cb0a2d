<!doctype html>
<html lang="{{.Locale}}" dir="{{if eq .Locale "ar"}}rtl{{else}}ltr{{end}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · {{.Translate "brand.name"}}</title>
  <link rel="icon" href="data:,">
  <style>
    * { box-sizing: border-box; }
    body {
      max-width: 640px; margin: 0 auto; padding: 0 20px 48px; color: #111827; background: #fff;
      font: 16px/1.7 "IBM Plex Sans Arabic", system-ui, sans-serif; overflow-wrap: anywhere;
    }
    header { display: flex; align-items: center; gap: 8px; height: 72px; color: #035df9; font-size: 22px; font-weight: 700; }
    header svg { width: 36px; height: 36px; }
    h1 { margin: 16px 0 8px; font-size: 26px; line-height: 34px; }
    h2 { margin: 32px 0 8px; font-size: 18px; line-height: 26px; }
    p { margin: 8px 0; }
    ul, ol { margin: 8px 0; padding-inline-start: 24px; }
    li { margin: 4px 0; }
    a { color: #035df9; }
    a:active { opacity: .65; }
    .secondary { color: #5b6472; }
    .button {
      display: block; margin-top: 16px; padding: 14px 24px; border-radius: 999px; line-height: 24px;
      color: #fff; background: #035df9; font-weight: 600; text-align: center; text-decoration: none;
    }
    .button.tinted { color: #035df9; background: #f0f5ff; }
  </style>
  {{- block "head" .}}{{end}}
</head>
<body>
  <header>{{template "logo.svg"}}{{.Translate "brand.name"}}{{block "headerAction" .}}{{end}}</header>
  <main>{{template "content" .}}</main>
</body>
</html>
