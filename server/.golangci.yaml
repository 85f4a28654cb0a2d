version: '2'

run:
  allow-parallel-runners: true

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [areesh/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

linters:
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - godox
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - paralleltest
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting

  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml names and documents the handlers.
      - { path: internal/httpapi/, linters: [revive], text: '(exported|var-naming:) method' }

  settings:
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    testifylint:
      disable: [require-error]

    # Each rule protects one tier of docs/architecture.md. Its negated patterns
    # are the packages that may import the tier.
    depguard:
      rules:
        development:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - { pkg: areesh/server/dev, desc: production code contains no fakes }
            - { pkg: areesh/server/test, desc: production code contains no test helpers }
        wiring:
          files: ['**/internal/**', '!$test']
          deny:
            - pkg: areesh/server/internal/app$
        transports:
          files: ['**/internal/**', '!$test', '!**/internal/app/**']
          deny:
            - pkg: areesh/server/internal/httpapi
            - pkg: areesh/server/internal/jobs
            - pkg: areesh/server/internal/realtime
        transport-types:
          files: ['**/internal/**', '!$test', '!**/internal/{httpapi,realtime,apiconvert}/**']
          deny:
            - pkg: areesh/server/api
            - pkg: areesh/server/internal/apiconvert
            - pkg: github.com/gin-gonic/gin
        use-cases:
          files:
            - '**/internal/**'
            - '!$test'
            - &transports '!**/internal/{app,httpapi,realtime,apiconvert}/**'
          deny:
            - pkg: areesh/server/internal/account
            - pkg: areesh/server/internal/staff
        publishing:
          files: ['**/internal/**', '!$test', *transports, '!**/internal/{account,staff}/**']
          deny:
            - pkg: areesh/server/internal/publishing
        features:
          files:
            - '**/internal/**'
            - '!$test'
            - *transports
            - &use-cases '!**/internal/{account,publishing,staff}/**'
          deny:
            - pkg: areesh/server/internal/booking
            - pkg: areesh/server/internal/chat
            - pkg: areesh/server/internal/favourite
            - pkg: areesh/server/internal/payout
            - pkg: areesh/server/internal/review
            - pkg: areesh/server/internal/search
            - pkg: areesh/server/internal/support
        resources:
          files:
            - '**/internal/**'
            - '!$test'
            - *transports
            - *use-cases
            - &features '!**/internal/{booking,chat,favourite,payout,review,search,support}/**'
          deny:
            - pkg: areesh/server/internal/auth
            - pkg: areesh/server/internal/calendar
            - pkg: areesh/server/internal/payment
        shared-resources:
          files:
            - '**/internal/**'
            - '!$test'
            - *transports
            - *use-cases
            - *features
            - '!**/internal/{auth,calendar,payment}/**'
          deny:
            - pkg: areesh/server/internal/media
            - pkg: areesh/server/internal/notification
            - pkg: areesh/server/internal/property
        pure-packages:
          files: ['**/internal/{apperror,geo,lexicon,model,money,normalize,pricing}/**', '!$test']
          list-mode: lax
          allow:
            - areesh/server/internal/geo
            - areesh/server/internal/model
            - areesh/server/internal/money
            - areesh/server/internal/normalize
          deny:
            - pkg: areesh/server
            - pkg: gorm.io
