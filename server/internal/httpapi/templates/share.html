{{define "head"}}
  <meta name="description" content="{{.Data.Region}} · {{.Data.Price}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{.Translate "brand.name"}}">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Data.Region}} · {{.Data.Price}}">
  <meta property="og:image" content="{{.Data.PreviewPhotoURL}}">
  <meta property="og:url" content="{{.Data.ShareURL}}">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="canonical" href="{{.Data.ShareURL}}">
  <style>
    .cover { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 24px; object-fit: cover; background: #f0f5ff; }
    .star { color: #ffb000; }
    .price { font-size: 20px; font-weight: 700; }
    .description { margin-top: 24px; white-space: pre-line; }
  </style>
{{end}}

{{define "content"}}
  <img class="cover" src="{{.Data.PhotoURL}}" alt="{{.Title}}">
  <h1><bdi>{{.Title}}</bdi></h1>
  <p class="secondary">
    {{with .Data.RatingAvg}}<span class="star" aria-hidden="true">★</span> {{printf "%.1f" .}} ·{{end}}
    {{.Data.Region}} · {{.Data.Capacity}}
  </p>
  <p class="price">{{.Data.Price}}</p>
  <a class="button" href="{{.Data.AppURL}}">{{.Translate "share.open_app"}}</a>
  {{with .Data.Apps.AppStoreURL}}<a class="button tinted" href="{{.}}">{{$.Translate "share.app_store"}}</a>{{end}}
  {{with .Data.Apps.PlayStoreURL}}<a class="button tinted" href="{{.}}">{{$.Translate "share.play_store"}}</a>{{end}}
  {{with .Data.Description}}<p class="description" dir="auto">{{.}}</p>{{end}}
{{end}}
