package paymentrequest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/page"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/ratelimit"
)

// subjectRequest is the notification.Subject.Type of a request.
const subjectRequest = "request"

// Dependencies are the services that requests use.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Events        *event.Bus
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
	Payments      *payment.Service
}

// Service creates, reads and resolves requests.
type Service struct {
	deps Dependencies
}

// NewService returns the service, and registers its payment type.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	deps.Payments.Register(service.defineApproval())
	return service
}

// Get returns a request that the user or merchant partyID sent or received.
func (s *Service) Get(ctx context.Context, partyID, id uuid.UUID) (Request, error) {
	query := gorm.G[Request](s.deps.DB).Where("id = ? AND ? IN (payer_id, requester_id)", id, partyID)
	request, err := query.Take(ctx)
	if err != nil || request.GetStatus(s.deps.Clock.Now()) == request.Status {
		return request, err
	}
	// Storing the expiry waits for an approval in progress, so "expired" is a final answer.
	if err := database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error { return s.storeExpiry(ctx, tx, id) }); err != nil {
		return Request{}, err
	}
	return query.Take(ctx)
}

// ListReceived returns a page of the requests to a user, newest first.
func (s *Service) ListReceived(ctx context.Context, payerID uuid.UUID, request page.Request) (page.Page[Request], error) {
	return page.Find[Request](s.deps.DB.WithContext(ctx).Where("payer_id = ?", payerID), request)
}

// ListSent returns a page of the requests from a user or merchant, newest first.
func (s *Service) ListSent(ctx context.Context, requesterID uuid.UUID, request page.Request) (page.Page[Request], error) {
	return page.Find[Request](s.deps.DB.WithContext(ctx).Where("requester_id = ?", requesterID), request)
}

// CountPending counts the requests that await the user's answer.
func (s *Service) CountPending(ctx context.Context, payerID uuid.UUID) (int64, error) {
	return s.selectPending(s.deps.DB, payerID).Count(ctx, "*")
}

func (s *Service) selectPending(db *gorm.DB, payerID uuid.UUID) gorm.ChainInterface[Request] {
	return gorm.G[Request](db).Where("payer_id = ? AND status = 'pending' AND expires_at > ?", payerID, s.deps.Clock.Now())
}

// announceChange refreshes both sides' screens, and sends the message request.<status> to the
// side that did not act. After an approval, the pipeline has done both.
func (s *Service) announceChange(ctx context.Context, tx *database.Tx, request Request) error {
	isForPayer := request.Status == StatusPending || request.Status == StatusCancelled
	notifiedID, otherID, otherName := request.Requester.ID, request.PayerID, request.PayerName
	if isForPayer {
		notifiedID, otherID, otherName = request.PayerID, request.Requester.ID, request.Requester.Name
	}
	s.deps.Events.PublishChange(tx, otherID, event.TagWallet)
	if request.Requester.IsMerchant && !isForPayer {
		return nil
	}
	return s.deps.Notifications.Notify(ctx, tx, notification.Request{
		UserID:      notifiedID,
		Category:    notification.CategoryRequests,
		MessageID:   "request." + string(request.Status),
		Data:        map[string]any{"Name": otherName, "Amount": request.Amount, "Reason": request.Reason},
		Subject:     notification.Subject{Type: subjectRequest, ID: request.ID},
		ChangedTags: []string{event.TagWallet},
	})
}
