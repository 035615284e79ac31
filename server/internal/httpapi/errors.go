package httpapi

import (
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
)

// PostgreSQL's codes for text that holds a NUL character or invalid UTF-8.
const (
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         fiber.StatusBadRequest,
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindRefused:         fiber.StatusUnprocessableEntity,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	// Not a 5xx, which tells a client that the outcome of its payment is unknown.
	apperror.KindUnavailable: fiber.StatusFailedDependency,
}

// sendError is the one mapping from errors to HTTP responses.
func sendError(c fiber.Ctx, err error) error {
	status, body := classifyError(err)
	if status >= fiber.StatusInternalServerError {
		slog.ErrorContext(c.Context(), "handle request", "method", c.Method(), "route", c.Route().Path, "error", err)
	}
	if status == fiber.StatusRequestEntityTooLarge {
		c.Response().SetConnectionClose()
		if err := discardUnreadBody(c.RequestCtx().Conn()); err != nil {
			slog.WarnContext(c.Context(), "discard request body", "error", err)
		}
	}
	return c.Status(status).JSON(body)
}

func classifyError(err error) (status int, body Error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[appError.Kind], convertError(appError)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fiber.StatusNotFound, createError(ErrorCodeNotFound, "record not found")
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && (pgError.Code == characterNotInRepertoire || pgError.Code == untranslatableCharacter) {
		return fiber.StatusBadRequest, createError(ErrorCodeInvalidRequest, "text holds a NUL character or invalid UTF-8")
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	switch {
	case !ok || fiberError.Code >= fiber.StatusInternalServerError:
		return fiber.StatusInternalServerError, createError(ErrorCodeInternalError, "internal error")
	case fiberError.Code == fiber.StatusNotFound:
		return fiberError.Code, createError(ErrorCodeNotFound, "route not found")
	case fiberError.Code == fiber.StatusRequestEntityTooLarge:
		return fiberError.Code, createError(ErrorCodeBodyTooLarge, "request body is above the size limit")
	default:
		return fiberError.Code, createError(ErrorCodeInvalidRequest, fiberError.Message)
	}
}

func createError(code ErrorCode, message string) Error {
	return Error{Code: code, Message: message, Params: map[string]any{}}
}

func convertError(err *apperror.Error) Error {
	return Error{Code: ErrorCode(err.Code), Message: err.Message, Params: err.Params}
}
