{{define "content"}}
  <h1>{{.Title}}</h1>
  <p class="secondary">{{.Translate "share.unavailable"}}</p>
{{end}}
