package httpapi

import (
	"context"
	"net/url"
	"os"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/page"
	"agaseke/server/internal/support"
)

func (h *handlers) ListTickets(ctx context.Context, request ListTicketsRequestObject) (ListTicketsResponseObject, error) {
	result, err := h.Support.List(ctx, getPrincipal(ctx).User.ID, page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return ListTickets200JSONResponse{Items: convertAll(result.Items, convertTicket), NextCursor: result.NextCursor}, err
}

func (h *handlers) CreateTicket(ctx context.Context, request CreateTicketRequestObject) (CreateTicketResponseObject, error) {
	caller, form := getPrincipal(ctx).User, getForm(ctx)
	fields := url.Values(form.Value)
	if fields.Has("attachments") {
		return nil, apperror.Invalid("invalid_request", "field attachments has a part without a filename")
	}
	draft := support.Draft{Subject: fields.Get("subject"), Body: fields.Get("body"), Files: form.File["attachments"]}
	if fields.Has("transactionId") {
		id, err := uuid.Parse(fields.Get("transactionId"))
		if err != nil {
			return nil, apperror.Invalid("invalid_request", "field transactionId is not a UUID")
		}
		transaction, err := h.Payments.GetTransaction(ctx, caller.ID, id)
		if err != nil {
			return nil, err
		}
		draft.TransactionID = &transaction.ID
	}
	thread, err := h.Support.Create(ctx, caller, request.Params.IdempotencyKey, draft)
	return CreateTicket200JSONResponse(convertThread(thread)), err
}

func (h *handlers) GetTicket(ctx context.Context, request GetTicketRequestObject) (GetTicketResponseObject, error) {
	thread, err := h.Support.GetThread(ctx, getPrincipal(ctx).User.ID, request.ID)
	return GetTicket200JSONResponse(convertThread(thread)), err
}

func (h *handlers) ReplyToTicket(ctx context.Context, request ReplyToTicketRequestObject) (ReplyToTicketResponseObject, error) {
	thread, err := h.Support.Reply(ctx, getPrincipal(ctx).User, request.ID, request.Params.IdempotencyKey, request.Body.Body)
	return ReplyToTicket200JSONResponse(convertThread(thread)), err
}

func (h *handlers) DownloadAttachment(ctx context.Context, request DownloadAttachmentRequestObject) (DownloadAttachmentResponseObject, error) {
	attachment, file, err := h.Support.OpenAttachment(ctx, getPrincipal(ctx).User.ID, request.ID)
	return attachmentResponse{name: attachment.Name, file: file}, err
}

// attachmentResponse is a download, which a browser never renders.
type attachmentResponse struct {
	name string
	file *os.File
}

func (r attachmentResponse) VisitDownloadAttachmentResponse(c fiber.Ctx) error {
	c.Attachment(r.name)
	c.Set(fiber.HeaderContentType, fiber.MIMEOctetStream)
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.SendStream(deadlineExtendingBody{ReadCloser: r.file, connection: c.RequestCtx().Conn()})
}

func convertTicket(ticket support.Ticket) Ticket {
	return Ticket{ID: ticket.ID, Number: ticket.Number, Subject: ticket.Subject, Status: TicketStatus(ticket.Status), CreatedAt: ticket.CreatedAt.UTC()}
}

func convertThread(thread support.Thread) TicketThread {
	converted := TicketThread{
		Ticket: convertTicket(thread.Ticket),
		Messages: convertAll(thread.Messages, func(message support.Message) TicketMessage {
			return TicketMessage{ID: message.ID, IsFromSupport: message.IsFromSupport, Body: message.Body, CreatedAt: message.CreatedAt.UTC()}
		}),
		Attachments: convertAll(thread.Attachments, func(attachment support.Attachment) Attachment {
			return Attachment{ID: attachment.ID, Name: attachment.Name, ContentType: attachment.ContentType}
		}),
	}
	if thread.TransactionID != nil {
		converted.Transaction = TicketTransaction{ID: *thread.TransactionID, Reference: thread.TransactionReference}
	}
	return converted
}
