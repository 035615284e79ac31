// Package apperror defines the one error type that API clients see.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"math"
	"time"
)

// Kind classifies an Error; the HTTP layer maps it to a status.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindNotFound
	KindConflict
	KindRefused
	KindRateLimited
	KindUnavailable
)

// Error is a refusal with a cause that the app can translate.
type Error struct {
	Kind Kind
	// Code is a value of ErrorCode in openapi.yaml.
	Code string
	// Message is technical English and holds no personal data.
	Message string
	Params  map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// With returns a copy of the error with one more parameter.
func (e *Error) With(name string, value any) *Error {
	result := *e
	result.Params = maps.Clone(e.Params)
	result.Params[name] = value
	return &result
}

// WithRetryAfter adds the retryAfterSeconds parameter, rounded up.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.With("retryAfterSeconds", int(math.Ceil(delay.Seconds())))
}

// Invalid reports input that is malformed or out of range.
func Invalid(code, format string, args ...any) *Error {
	return newError(KindInvalid, code, format, args)
}

// Unauthenticated reports a missing, expired or revoked session token or API key.
func Unauthenticated(code, format string, args ...any) *Error {
	return newError(KindUnauthenticated, code, format, args)
}

// NotFound reports a record that does not exist or belongs to another caller.
func NotFound(code, format string, args ...any) *Error {
	return newError(KindNotFound, code, format, args)
}

// Conflict reports a request that contradicts an earlier one.
func Conflict(code, format string, args ...any) *Error {
	return newError(KindConflict, code, format, args)
}

// Refused reports a well-formed request that a product rule forbids.
func Refused(code, format string, args ...any) *Error {
	return newError(KindRefused, code, format, args)
}

// RateLimited reports a request that is allowed again later.
func RateLimited(code, format string, args ...any) *Error {
	return newError(KindRateLimited, code, format, args)
}

// Unavailable reports an external service that failed before anything was written.
func Unavailable(code, format string, args ...any) *Error {
	return newError(KindUnavailable, code, format, args)
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

func newError(kind Kind, code, format string, args []any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...), Params: map[string]any{}}
}
