version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - gosec
    - misspell
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/apitest/**']
          deny:
            - pkg: kalitka/server/dev
              desc: nothing under dev/ may reach the production binary
            - pkg: kalitka/server/internal/apitest
              desc: test support stays out of the production binary
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.(Save|AutoMigrate)$
          msg: Save inserts when nothing matches, and goose owns the schema
    misspell:
      ignore-rules: [centre, behaviour]
  exclusions:
    generated: strict
    rules:
      # Tests and dev tools hold fixed credentials, seeded randomness and subprocesses on purpose.
      - path: (_test\.go|^dev/|^internal/apitest/)
        linters: [gosec]

formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: kalitka/server
    goimports:
      local-prefixes: [kalitka/server]

run:
  allow-parallel-runners: true
