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

func convertNotification(rendered notification.Notification) Notification {
	return Notification{
		ID:        rendered.ID,
		Category:  NotificationCategory(rendered.Category),
		Title:     rendered.Title,
		Body:      rendered.Body,
		Subject:   NotificationSubject{Type: NotificationSubjectType(rendered.Subject.Type), ID: rendered.Subject.ID},
		CreatedAt: rendered.CreatedAt.UTC(),
	}
}
