overlay: 1.0.0
info:
  title: Go types for the generated server
  version: 1.0.0
actions:
  - target: $.components.parameters[?(@.schema.format == 'date')].schema
    update:
      x-go-type: QueryDate
