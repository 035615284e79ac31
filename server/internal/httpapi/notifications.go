package httpapi

import (
	"context"

	"agaseke/server/internal/notification"
	"agaseke/server/internal/page"
)

func (h *handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	result, err := h.Notifications.List(ctx, getPrincipal(ctx).User, page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return ListNotifications200JSONResponse{Items: convertAll(result.Items, convertNotification), NextCursor: result.NextCursor}, nil
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getPrincipal(ctx).User.ID, request.ID)
}

func (h *handlers) GetNotificationPreferences(ctx context.Context, _ GetNotificationPreferencesRequestObject) (GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notifications.GetPreferences(ctx, getPrincipal(ctx).User.ID)
	return GetNotificationPreferences200JSONResponse{
		Transactions: preferences[notification.CategoryTransactions],
		Loans:        preferences[notification.CategoryLoans],
		Requests:     preferences[notification.CategoryRequests],
		Promotions:   preferences[notification.CategoryPromotions],
	}, err
}

func (h *handlers) SetNotificationPreferences(ctx context.Context, request SetNotificationPreferencesRequestObject) (SetNotificationPreferencesResponseObject, error) {
	return SetNotificationPreferences204Response{}, h.Notifications.SetPreferences(ctx, getPrincipal(ctx).User.ID, notification.Preferences{
		notification.CategoryTransactions: request.Body.Transactions,
		notification.CategoryLoans:        request.Body.Loans,
		notification.CategoryRequests:     request.Body.Requests,
		notification.CategoryPromotions:   request.Body.Promotions,
	})
}

func convertNotification(rendered notification.Notification) Notification {
	return Notification{
		ID:        rendered.ID,
		Category:  NotificationCategory(rendered.Category),
		Title:     rendered.Title,
		Body:      rendered.Body,
		Subject:   NotificationSubject{Type: NotificationSubjectType(rendered.Subject.Type), ID: rendered.Subject.ID},
		IsRead:    rendered.IsRead,
		CreatedAt: rendered.CreatedAt.UTC(),
	}
}
