{{define "head"}}
  <style>
    main { padding-top: 8vh; text-align: center; text-wrap: balance; }
    .button { margin-top: 24px; }
  </style>
{{end}}

{{define "content"}}
  <div aria-hidden="true">{{template "empty.svg"}}</div>
  <h1>{{.Title}}</h1>
  <p class="secondary">{{.Translate "share.unavailable"}}</p>
  <a class="button" href="{{.Data.AppURL}}">{{.Translate "share.browse"}}</a>
{{end}}
