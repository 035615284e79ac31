package httpapi

import (
	"context"

	"agaseke/server/internal/user"
)

const visibleNationalIDDigits = 4

func (h *handlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	caller := getPrincipal(ctx).User
	caller.Language = user.Language(request.Body.Language)
	if err := user.SetLanguage(ctx, h.DB, caller.ID, caller.Language); err != nil {
		return nil, err
	}
	return UpdateProfile200JSONResponse(convertUser(caller)), nil
}

func convertUser(account user.User) User {
	return User{
		ID:                   account.ID,
		Phone:                account.Phone,
		FullName:             account.FullName,
		NationalIDLastDigits: account.NationalID[len(account.NationalID)-visibleNationalIDDigits:],
		DeletionDueAt:        convertOptionalTime(account.DeletionDueAt),
		IsPartner:            account.IsPartner,
		Language:             Language(account.Language),
	}
}
