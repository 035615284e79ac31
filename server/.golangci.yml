version: '2'
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - testifylint
    - unconvert
    - usetesting
  settings:
    depguard:
      rules:
        release:
          files: ['**/internal/**', '**/cmd/**', '!$test', '!**/internal/apitest/**', '!**/internal/testdb/**']
          deny:
            - pkg: agaseke/server/dev
              desc: release code does not import fakes
        domain:
          files: ['**/internal/**', '!$test', '!**/internal/httpapi/**', '!**/internal/app/**', '!**/internal/apitest/**']
          deny:
            - pkg: github.com/gofiber
              desc: only httpapi and app know Fiber
    forbidigo:
      forbid:
        - pattern: ^time\.Now$
          msg: product rules read the injected clock
  exclusions:
    presets: [comments, std-error-handling]
    rules:
      - path-except: ^internal/
        linters: [forbidigo]
      - path: _test\.go$|^internal/(clock|httpapi|app|apitest)/
        linters: [forbidigo]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [agaseke/server]
