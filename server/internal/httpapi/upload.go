package httpapi

import (
	"context"
	"mime/multipart"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/support"
)

const (
	uploadPath = "/v1/tickets"
	// uploadTimeout allows 5 MB at 140 kbit/s.
	uploadTimeout = 5 * time.Minute
)

// uploadRule bounds the bodies that one user can make the server buffer.
var uploadRule = ratelimit.Rule{Name: "upload", MaxCount: 10, Window: uploadTimeout}

type formKey struct{}

// getRequestLimits runs before a request's body is read. It raises the limits on size and time
// for a signed-in user's upload alone, so that nobody else can make the server buffer a large body.
func (h *handlers) getRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	isLargeForm := header.ContentLength() > maxJSONBodyBytes && header.IsPost() && string(header.RequestURI()) == uploadPath &&
		len(header.MultipartFormBoundary()) > 0
	if !isLargeForm {
		return fasthttp.RequestConfig{}
	}
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	token := strings.TrimPrefix(string(header.Peek(fiber.HeaderAuthorization)), "Bearer ")
	principal, err := h.Auth.Authenticate(ctx, token)
	if err != nil || h.Limiter.Consume(ctx, uploadRule, principal.User.ID.String()) != nil {
		return fasthttp.RequestConfig{}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: support.MaxUploadBytes + maxJSONBodyBytes, ReadTimeout: uploadTimeout}
}

// parseForm hands the multipart form to a handler, which has only the context.
func parseForm(c fiber.Ctx) error {
	form, err := c.MultipartForm()
	if err != nil {
		return apperror.Invalid("invalid_request", "body is not a multipart form")
	}
	c.SetContext(context.WithValue(c.Context(), formKey{}, form))
	return c.Next()
}

func getForm(ctx context.Context) *multipart.Form {
	return ctx.Value(formKey{}).(*multipart.Form)
}
