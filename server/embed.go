// Package server embeds the files that the binaries read at run time.
package server

import "embed"

// OpenAPIDocument is the API definition that requests are validated against.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte

// Migrations holds the goose migrations under "migrations/".
//
//go:embed migrations/*.sql
var Migrations embed.FS
