package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) ListAvailabilityAlerts(
	ctx context.Context, _ api.ListAvailabilityAlertsRequestObject,
) (api.ListAvailabilityAlertsResponseObject, error) {
	alerts, err := s.Calendar.ListAlerts(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListAvailabilityAlerts200JSONResponse{Items: mapSlice(alerts, toAvailabilityAlert)}, nil
}

func (s *Server) CreateAvailabilityAlert(
	ctx context.Context, request api.CreateAvailabilityAlertRequestObject,
) (api.CreateAvailabilityAlertResponseObject, error) {
	body := request.Body
	alert, err := s.Calendar.CreateAlert(ctx, getUserID(ctx), body.PropertyID, toStay(body.StayType, body.StartDate, body.EndDate))
	if err != nil {
		return nil, err
	}
	return api.CreateAvailabilityAlert200JSONResponse(toAvailabilityAlert(alert)), nil
}

func (s *Server) DeleteAvailabilityAlert(
	ctx context.Context, request api.DeleteAvailabilityAlertRequestObject,
) (api.DeleteAvailabilityAlertResponseObject, error) {
	return api.DeleteAvailabilityAlert204Response{}, s.Calendar.DeleteAlert(ctx, getUserID(ctx), request.ID)
}

func toAvailabilityAlert(alert model.AvailabilityAlert) api.AvailabilityAlert {
	return api.AvailabilityAlert{
		ID:         alert.ID,
		PropertyID: alert.PropertyID,
		StayType:   api.StayType(alert.StayType),
		StartDate:  alert.StartDate,
		EndDate:    alert.EndDate,
	}
}
