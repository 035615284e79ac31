package httpapi

import (
	"context"
	"io"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/statement"
)

func (h *handlers) GetMonthlySummary(ctx context.Context, _ GetMonthlySummaryRequestObject) (GetMonthlySummaryResponseObject, error) {
	months, err := statement.SummarizeMonths(ctx, h.DB, getPrincipal(ctx).User.ID, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	return GetMonthlySummary200JSONResponse{Months: convertAll(months, func(month statement.MonthTotals) MonthTotals {
		return MonthTotals{Month: month.Month, MoneyIn: convertDirectionTotals(month.MoneyIn), MoneyOut: convertDirectionTotals(month.MoneyOut)}
	})}, nil
}

func (h *handlers) GetStatement(ctx context.Context, request GetStatementRequestObject) (GetStatementResponseObject, error) {
	period, err := h.limitAndParsePeriod(ctx, request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	caller := getPrincipal(ctx).User
	loaded, err := statement.Load(ctx, h.DB, caller, period)
	if err != nil {
		return nil, err
	}
	return GetStatement200JSONResponse{
		FullName:       caller.FullName,
		Phone:          caller.Phone,
		OpeningBalance: loaded.OpeningBalance,
		ClosingBalance: loaded.ClosingBalance,
		TotalIn:        loaded.TotalIn,
		TotalOut:       loaded.TotalOut,
		Rows:           convertAll(loaded.Rows, convertStatementRow),
		CreatedAt:      h.Clock.Now().UTC(),
	}, nil
}

func (h *handlers) DownloadStatementCsv(ctx context.Context, request DownloadStatementCsvRequestObject) (DownloadStatementCsvResponseObject, error) {
	period, err := h.limitAndParsePeriod(ctx, request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	file, sizeBytes, err := statement.CreateCSVFile(ctx, h.DB, getPrincipal(ctx).User, period)
	if err != nil {
		return nil, err
	}
	return csvResponse{body: file, sizeBytes: sizeBytes}, nil
}

// limitAndParsePeriod counts the request against the rate limit, and returns its period.
func (h *handlers) limitAndParsePeriod(ctx context.Context, firstDay FirstDay, lastDay LastDay) (statement.Period, error) {
	if err := h.Limiter.Consume(ctx, statement.RateLimit, getPrincipal(ctx).User.ID.String()); err != nil {
		return statement.Period{}, err
	}
	return statement.NewPeriod(firstDay.Time, lastDay.Time)
}

// csvResponse streams with a Content-Length. The generated response would copy body into memory.
type csvResponse struct {
	body      io.ReadCloser
	sizeBytes int64
}

func (r csvResponse) VisitDownloadStatementCsvResponse(c fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.SendStream(deadlineExtendingBody{ReadCloser: r.body, connection: c.RequestCtx().Conn()}, int(r.sizeBytes))
}

// deadlineExtendingBody applies writeTimeout to each chunk, so that a slow download can finish.
type deadlineExtendingBody struct {
	io.ReadCloser
	connection net.Conn
}

func (b deadlineExtendingBody) Read(buffer []byte) (int, error) {
	if err := b.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}

func convertDirectionTotals(totals statement.DirectionTotals) DirectionTotals {
	return DirectionTotals{Total: totals.Total, Types: convertAll(totals.Types, func(part statement.TypeTotal) TypeTotal {
		return TypeTotal{Type: TransactionType(part.Type), Total: part.Total, Count: part.Count}
	})}
}

func convertStatementRow(row statement.Row) StatementRow {
	return StatementRow{
		Reference:        row.Reference,
		Type:             TransactionType(row.Type),
		Status:           TransactionStatus(row.Status),
		Counterparty:     row.Counterparty,
		CounterpartyName: row.CounterpartyName,
		Note:             row.Note,
		Amount:           row.Amount,
		Fee:              row.Fee,
		BalanceChange:    row.BalanceChange,
		Balance:          row.Balance,
		CreatedAt:        row.CreatedAt.UTC(),
	}
}
