package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The socket payloads are schemas that no operation refers to.
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date: { type: civil.Date, import: cloud.google.com/go/civil }
  overlay:
    path: go-overlay.yaml
