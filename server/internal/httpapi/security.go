package httpapi

import (
	"context"

	"agaseke/server/internal/auth"
)

func (h *handlers) ChangePin(ctx context.Context, request ChangePinRequestObject) (ChangePinResponseObject, error) {
	return ChangePin204Response{}, h.Auth.ChangePIN(ctx, getPrincipal(ctx), request.Body.CurrentPin, request.Body.NewPin)
}

func (h *handlers) CreateBiometricKey(ctx context.Context, request CreateBiometricKeyRequestObject) (CreateBiometricKeyResponseObject, error) {
	key, err := h.Auth.CreateBiometricKey(ctx, getPrincipal(ctx), request.Body.Pin)
	if err != nil {
		return nil, err
	}
	return CreateBiometricKey201JSONResponse{BiometricKey: key}, nil
}

func (h *handlers) DeleteBiometricKey(ctx context.Context, _ DeleteBiometricKeyRequestObject) (DeleteBiometricKeyResponseObject, error) {
	return DeleteBiometricKey204Response{}, h.Auth.DeleteBiometricKey(ctx, getPrincipal(ctx))
}

func (h *handlers) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	principal := getPrincipal(ctx)
	devices, err := h.Auth.ListDevices(ctx, principal)
	if err != nil {
		return nil, err
	}
	return ListDevices200JSONResponse{Items: convertAll(devices, func(device auth.Device) TrustedDevice {
		return TrustedDevice{
			ID:                 device.ID,
			Name:               device.Name,
			Platform:           device.Platform,
			IsCurrent:          device.ID == principal.DeviceID,
			IsBiometricEnabled: device.BiometricKeyHash != nil,
			CreatedAt:          device.CreatedAt.UTC(),
			LastSeenAt:         device.LastSeenAt.UTC(),
		}
	})}, nil
}

func (h *handlers) RenameDevice(ctx context.Context, request RenameDeviceRequestObject) (RenameDeviceResponseObject, error) {
	return RenameDevice204Response{}, h.Auth.RenameDevice(ctx, getPrincipal(ctx).User.ID, request.ID, request.Body.Name)
}

func (h *handlers) RemoveDevice(ctx context.Context, request RemoveDeviceRequestObject) (RemoveDeviceResponseObject, error) {
	return RemoveDevice204Response{}, h.Auth.RemoveDevice(ctx, getPrincipal(ctx).User.ID, request.ID)
}
