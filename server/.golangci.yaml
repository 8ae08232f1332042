version: '2'
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - misspell
    - nilnesserr
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  exclusions:
    generated: strict
    rules:
      # app.Features embeds every service, and naming the one that is meant reads better.
      - linters: [staticcheck]
        text: QF1008
      # One comment explains the whole block of aliases.
      - linters: [revive]
        path: internal/app/features\.go
        text: comment on exported type
formatters:
  enable:
    - gofmt
