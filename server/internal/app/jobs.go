package app

import (
	"context"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/job"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/queue"
	"agaseke/server/internal/sms"
)

// StartWorker handles queued tasks until stop is called.
func (a *App) StartWorker() (stop func(), err error) {
	return queue.StartWorker(a.deps.Redis, a.config.RedisNamespace, map[string]queue.Handler{
		loan.TaskRunStandingOrders: a.Loans.RunStandingOrders,
		mail.TaskDeliver:           queue.NewSweepHandler(a.mailOutbox.DeliverBatch),
		notification.TaskSendSMS:   queue.NewSweepHandler(a.Notifications.SendSMSBatch),
		operation.TaskProcess:      a.processOperation,
		sms.TaskDeliver:            queue.NewSweepHandler(a.smsOutbox.DeliverBatch),
	}, operation.ListPartitions()...)
}

// ListJobs returns the scheduled jobs, for job.StartScheduler.
func (a *App) ListJobs() []job.Job {
	return []job.Job{
		{Name: "enqueue provider operations", Schedule: "@every 5s", Run: a.Operations.EnqueueOverdue},
		{Name: "enqueue notification SMS", Schedule: "@every 15s", Run: a.Notifications.EnqueueOverdue},
		{Name: "enqueue SMS", Schedule: "@every 15s", Run: a.smsOutbox.EnqueueOverdue},
		{Name: "enqueue mail", Schedule: "@every 15s", Run: a.mailOutbox.EnqueueOverdue},
		{Name: "retry guest refunds", Schedule: "@every 1m", Run: a.Guests.RetryDueRefunds},
		{Name: "enqueue standing orders", Schedule: "*/5 * * * *", Run: a.Loans.EnqueueStandingOrders},
		{Name: "send installment notices", Schedule: "*/5 * * * *", Run: a.Loans.SendNotices},
		{Name: "pay out partner fees", Schedule: "@hourly", Run: a.Partners.PayOutFees},
		{Name: "delete due accounts", Schedule: "@hourly", Run: a.Deletions.DeleteDueAccounts},
		{Name: "delete expired credentials", Schedule: "@hourly", Run: a.Auth.DeleteExpired},
		{Name: "expire payment requests", Schedule: "@every 15s", Run: a.PaymentRequests.ExpireOverdue},
		{Name: "refund expired cash-outs", Schedule: "@every 5s", Run: a.CashOuts.RefundExpired},
	}
}

func (a *App) processOperation(ctx context.Context, id uuid.UUID) error {
	return a.Operations.Process(ctx, id, a.SettleOperation)
}

// SettleOperation is the operation.SettleFunc of every payment.
func (a *App) SettleOperation(ctx context.Context, tx *database.Tx, settled operation.Operation, result operation.Result) error {
	transaction, err := payment.GetTransactionByID(ctx, tx.DB, settled.TransactionID)
	if err != nil {
		return err
	}
	if transaction.IsGuest() {
		return a.Guests.SettleOperation(ctx, tx, settled, result)
	}
	return a.Payments.SettleWithResult(ctx, tx, transaction, result)
}
