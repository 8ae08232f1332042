package: api
generate:
  models: true
  std-http-server: true
  strict-server: true
output-options:
  # No route refers to the WebSocket payloads.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
