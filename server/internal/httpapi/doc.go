// Package httpapi serves openapi.yaml. Handlers convert types and call one service.
package httpapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
